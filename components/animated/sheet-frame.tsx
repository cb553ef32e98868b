import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useRef, type ReactElement, type ReactNode } from "react";
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { CardStack } from "@/components/ui/card-stack";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { palette, radius, space, TOUCH_SIZE } from "@/constants/theme";
import { useBack } from "@/hooks/use-back";
import { useCopy } from "@/hooks/use-copy";
import { MOTION } from "@/hooks/use-eased";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";
import { actions } from "@/lib/store";

interface SheetProps {
  title: string;
  /** A control beside the close button. */
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

// A browser scrolls even `overflow: hidden` to reach a control that gets the
// focus while the sheet is still rising, and leaves the sheet out of place.
const UNSCROLLABLE = Platform.select({ web: { overflow: "clip" } }) as
  ViewStyle | undefined;

const HANDLE_HEIGHT = 20;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
    />
  );
}

/** Open for as long as it is mounted, and as tall as its content. */
export function SheetFrame({
  title,
  action,
  footer,
  children,
}: SheetProps): ReactElement {
  const copy = useCopy();
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const room = useWindowDimensions().height - insets.top - keyboard;
  const close = () => sheet.current?.close();
  useBack(close);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <BottomSheet
        ref={sheet}
        enablePanDownToClose
        overDragResistanceFactor={0}
        enableContentPanningGesture={false}
        onClose={() => actions.showSheet(undefined)}
        containerStyle={UNSCROLLABLE}
        topInset={insets.top}
        keyboardBlurBehavior="restore"
        animationConfigs={MOTION}
        backdropComponent={Backdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        // Or VoiceOver reads the whole sheet as one element.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
      >
        <BottomSheetView>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            style={{
              maxHeight: room - HANDLE_HEIGHT - space.sm,
              // The keyboard covers the home bar.
              paddingBottom: keyboard > 0 ? 0 : insets.bottom,
            }}
            testID="sheet"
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
              {action}
              <IconButton
                icon="close"
                label={copy.close}
                onPress={close}
                testID="sheet-close"
              />
            </Row>
            <CardStack>{children}</CardStack>
            {footer}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </GestureHandlerRootView>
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
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
  },
  grip: {
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.outline,
  },

  header: {
    minHeight: TOUCH_SIZE,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  title: { flex: 1 },
});
