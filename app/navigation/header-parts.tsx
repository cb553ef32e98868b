import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EyeButton } from "@/components/ui/eye-button";
import { IconButton } from "@/components/ui/icon-button";
import { Inert } from "@/components/ui/inert";
import { space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";

interface HeaderButtonsProps {
  children: ReactNode;
}

/** A header lies outside its screen's layout, so it is put out of reach here. */
export function HeaderButtons({ children }: HeaderButtonsProps): ReactElement {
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

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", marginHorizontal: space.xs },
});
