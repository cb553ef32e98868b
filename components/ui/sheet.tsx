import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palette, radius, space, TOUCH_SIZE } from "@/constants/theme";
import { useAndroidBack } from "@/hooks/use-android-back";
import { useCopy } from "@/hooks/use-copy";
import { MOTION } from "@/hooks/use-eased";
import { actions } from "@/lib/store";

import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { Row } from "./row";

interface SheetProps {
  title: string;
  /** The height it would like; a small screen gives it less. */
  height: number;
  /** Without it, the sheet cannot be swiped, tapped or backed away. */
  onClose?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

// A browser scrolls even `overflow: hidden` to reach a control that gets the
// focus while the sheet is still rising, and leaves the sheet out of place.
const UNSCROLLABLE = Platform.select({ web: { overflow: "clip" } }) as
  ViewStyle | undefined;

const backdrop = (pressBehavior: "close" | "none") =>
  function Backdrop(props: BottomSheetBackdropProps) {
    return (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.65}
        pressBehavior={pressBehavior}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
      />
    );
  };
const ClosingBackdrop = backdrop("close");
const FixedBackdrop = backdrop("none");

/** Open for as long as it is mounted. */
export function Sheet({
  title,
  height,
  onClose,
  footer,
  children,
}: SheetProps): ReactElement {
  const copy = useCopy();
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const wanted = height * window.fontScale + insets.bottom;
  const close = () => onClose && sheet.current?.close();
  useAndroidBack(close);
  useEffect(() => actions.showToast(undefined), []);

  return (
    <BottomSheet
      ref={sheet}
      snapPoints={[Math.min(wanted, window.height - insets.top - space.sm)]}
      enableDynamicSizing={false}
      enablePanDownToClose={onClose !== undefined}
      enableContentPanningGesture={false}
      onClose={onClose}
      containerStyle={UNSCROLLABLE}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      animationConfigs={MOTION}
      backdropComponent={onClose ? ClosingBackdrop : FixedBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // Or VoiceOver reads the whole sheet as one element.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.body, { paddingBottom: insets.bottom }]}
      >
        <Row style={styles.header}>
          <AppText
            kind="screen"
            role="heading"
            aria-level={1}
            style={styles.title}
          >
            {title}
          </AppText>
          {onClose && (
            <IconButton
              icon="close"
              label={copy.close}
              onPress={close}
              testID="sheet-close"
            />
          )}
        </Row>
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={styles.content}
        >
          {children}
        </BottomSheetScrollView>
        {footer}
      </View>
    </BottomSheet>
  );
}

// The library's own two announce themselves as sliders.
const SheetBackground = () => <View style={styles.background} />;
const SheetHandle = () => (
  <View style={styles.handle}>
    <View style={styles.grip} />
  </View>
);

const styles = StyleSheet.create({
  background: {
    ...StyleSheet.absoluteFill,
    backgroundColor: palette.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: { alignItems: "center", paddingVertical: space.sm },
  grip: {
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.outline,
  },
  body: { flex: 1 },
  header: {
    minHeight: TOUCH_SIZE,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  title: { flex: 1, fontSize: 20, fontWeight: "600" },
  content: { padding: space.lg, paddingTop: space.sm, gap: space.md },
});
