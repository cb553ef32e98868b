import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius, space, TOUCH_SIZE } from "@/constants/theme";
import { useBack } from "@/hooks/use-back";
import { themedStyles } from "@/hooks/use-colors";
import { useCopy } from "@/hooks/use-copy";
import { useKeyboard } from "@/hooks/use-keyboard";
import { actions } from "@/lib/store";

import { AppText } from "./app-text";
import { IconButton } from "./button";
import { Row } from "./row";
import { CardStack } from "./screen";
import { SheetFrame } from "./sheet-frame";

interface SheetProps extends PropsWithChildren {
  title: string;
  /** A control beside the close button. */
  action?: ReactNode;
  footer?: ReactNode;
}

const close = () => actions.showSheet(undefined);

/** Open for as long as it is mounted, and as tall as its content. */
export function Sheet({
  title,
  action,
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const copy = useCopy();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboard();
  const room =
    useWindowDimensions().height - insets.top - keyboard.reported - space.xl;
  useBack(close);
  return (
    <SheetFrame onClose={close}>
      {/* The frame rises by the height that is reported, so the rest of what is covered is padded. */}
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          styles.sheet,
          {
            maxHeight: room,
            paddingBottom:
              Math.max(keyboard.covered, insets.bottom) - keyboard.reported,
          },
        ]}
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
    </SheetFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    paddingTop: space.sm,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    minHeight: TOUCH_SIZE,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  title: { flex: 1 },
}));
