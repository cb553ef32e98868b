import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { Inert } from "@/components/ui/inert";

interface LayoutProps {
  children: ReactNode;
}

function InFocusOnly({ children }: LayoutProps): ReactElement {
  return <Inert isInert={!useIsFocused()}>{children}</Inert>;
}

/** A screen layout that puts a screen out of reach while another is in front. */
export const inFocusOnly = ({ children }: LayoutProps): ReactElement => (
  <InFocusOnly>{children}</InFocusOnly>
);
