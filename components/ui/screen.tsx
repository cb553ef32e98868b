import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useContext,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
} from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { space } from "@/constants/theme";
import { themedStyles } from "@/hooks/use-colors";
import { useKeyboard } from "@/hooks/use-keyboard";
import { reveal } from "@/lib/reveal";
import { useAppStore } from "@/lib/store";

import { ToastBar } from "./toast-bar";

interface ScreenProps {
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** What lies under the navigator's header, clear of the keyboard and home bar. */
export function Screen({ footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBar = useContext(BottomTabBarHeightContext);
  const { covered } = useKeyboard();
  // Deferred, so that the new figures are drawn first.
  const toast = useDeferredValue(useAppStore((state) => state.toast));
  const isFocused = useIsFocused();
  // Android draws edge to edge, so no window is resized for the keyboard.
  const bottom = Math.max(0, Math.max(covered, insets.bottom) - (tabBar ?? 0));
  return (
    <View style={styles.screen}>
      <View style={styles.content}>{children}</View>
      {toast && isFocused && <ToastBar key={toast.message} toast={toast} />}
      <View style={[Boolean(footer) && styles.bar, { paddingBottom: bottom }]}>
        {footer}
      </View>
    </View>
  );
}

const RevealContext = createContext<(view: View) => void>(() => undefined);

/** A screen's scrolling column of cards. */
export function CardStack({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const show = (view: View) => {
    if (scroller.current) reveal(view, scroller.current, offset.current);
  };
  return (
    <ScrollView
      ref={scroller}
      onScroll={({ nativeEvent }) =>
        (offset.current = nativeEvent.contentOffset.y)
      }
      scrollEventThrottle={100}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.stack}
    >
      <RevealContext value={show}>{children}</RevealContext>
    </ScrollView>
  );
}

/** A ref whose view the stack scrolls to each time `cause` is set anew. */
export function useRevealed(cause: unknown): RefObject<View | null> {
  const view = useRef<View>(null);
  const show = useContext(RevealContext);
  const showView = useEffectEvent(() => view.current && show(view.current));
  useEffect(() => {
    if (!cause) return undefined;
    // A frame later, when it has been laid out.
    const frame = requestAnimationFrame(() => showView());
    return () => cancelAnimationFrame(frame);
  }, [cause]);
  return view;
}

/** What lies off the screen or under the keyboard at first. The first frame does not wait for it. */
export function BelowTheFold({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: { backgroundColor: colors.surface },
  content: { flex: 1 },
  stack: { padding: space.lg, gap: space.md },
}));
