import type { ScrollView, View } from "react-native";

export function reveal(
  view: View,
  _scroller: ScrollView,
  _offset: number
): void {
  (view as unknown as HTMLElement).scrollIntoView({ block: "nearest" });
}
