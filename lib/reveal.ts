import type { ScrollView, View } from "react-native";

/** Scrolls the least that brings a view into sight. */
export function reveal(view: View, scroller: ScrollView, offset: number): void {
  scroller.getNativeScrollRef()?.measureInWindow((_x, top, _width, room) =>
    view.measureInWindow((_left, y, _wide, height) => {
      const below = Math.max(0, y + height - (top + room));
      const shift = Math.min(y - top, below);
      if (shift !== 0) scroller.scrollTo({ y: offset + shift });
    })
  );
}
