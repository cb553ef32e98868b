import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { Coverable } from "@/components/ui/coverable";

interface LayoutProps {
  children: ReactNode;
}

function InFocusOnly({ children }: LayoutProps): ReactElement {
  return <Coverable isCovered={!useIsFocused()}>{children}</Coverable>;
}

/** A screen layout that puts a screen out of reach while another is in front. */
export const inFocusOnly = ({ children }: LayoutProps): ReactElement => (
  <InFocusOnly>{children}</InFocusOnly>
);
