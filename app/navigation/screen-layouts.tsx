import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, type ReactElement, type ReactNode } from "react";

import { Inert } from "@/components/ui/inert";
import { followBack } from "@/lib/back-button";

import { navigationRef } from "./navigation-ref";

interface LayoutProps {
  children: ReactNode;
}

function InFocusOnly({ children }: LayoutProps): ReactElement {
  return <Inert isInert={!useIsFocused()}>{children}</Inert>;
}

function StackedScreen({ children }: LayoutProps): ReactElement {
  const isStacked = useNavigation().canGoBack();
  useEffect(
    () => (isStacked ? followBack(() => navigationRef.goBack()) : undefined),
    [isStacked]
  );
  return <InFocusOnly>{children}</InFocusOnly>;
}

/** Puts a screen out of reach while another is in front. */
export const tabLayout = ({ children }: LayoutProps): ReactElement => (
  <InFocusOnly>{children}</InFocusOnly>
);

/** The same, and the browser's Back closes it. */
export const stackLayout = ({ children }: LayoutProps): ReactElement => (
  <StackedScreen>{children}</StackedScreen>
);
