import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import { reveal } from "@/lib/reveal";

const RevealContext = createContext<(view: View) => void>(() => undefined);

interface CardStackProps {
  children: ReactNode;
}

/** A screen's scrolling column of cards. */
export function CardStack({ children }: CardStackProps): ReactElement {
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

const styles = StyleSheet.create({
  stack: { padding: space.lg, gap: space.md },
});
