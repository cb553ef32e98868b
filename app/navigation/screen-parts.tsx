import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { EyeButton, IconButton } from "@/components/ui/button";
import { Inert } from "@/components/ui/inert";
import { space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { followBack } from "@/lib/back-button";

import { navigationRef } from "./routes";

/** A header lies outside its screen's layout, so it is put out of reach here. */
export function HeaderButtons({ children }: PropsWithChildren): ReactElement {
  return (
    <Inert isInline isInert={!useIsFocused()}>
      <View style={styles.buttons}>{children}</View>
    </Inert>
  );
}

interface BackButtonProps {
  onPress?: () => void;
}

export function BackButton({ onPress }: BackButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <HeaderButtons>
      <IconButton
        icon="arrow-left"
        label={useCopy().back}
        onPress={onPress ?? navigation.goBack}
        testID="back"
      />
    </HeaderButtons>
  );
}

/** Forms hide amounts too, so each has the eye. */
export const eyeInHeader = (): ReactElement => (
  <HeaderButtons>
    <EyeButton />
  </HeaderButtons>
);

export const HEADER_OPTIONS = {
  headerShadowVisible: false,
  headerTitleAlign: "left",
  headerTitleStyle: { fontSize: 20, fontWeight: "600" },
} as const;

function InFocusOnly({ children }: PropsWithChildren): ReactElement {
  return <Inert isInert={!useIsFocused()}>{children}</Inert>;
}

function StackedScreen({ children }: PropsWithChildren): ReactElement {
  const isStacked = useNavigation().canGoBack();
  useEffect(
    () => (isStacked ? followBack(() => navigationRef.goBack()) : undefined),
    [isStacked]
  );
  return <InFocusOnly>{children}</InFocusOnly>;
}

/** Puts a screen out of reach while another is in front. */
export const tabLayout = ({ children }: PropsWithChildren): ReactElement => (
  <InFocusOnly>{children}</InFocusOnly>
);

/** The same, and the browser's Back closes it. */
export const stackLayout = ({ children }: PropsWithChildren): ReactElement => (
  <StackedScreen>{children}</StackedScreen>
);

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", marginHorizontal: space.xs },
});
