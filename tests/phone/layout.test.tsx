import { execFileSync } from "node:child_process";

import { expect, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, StyleSheet } from "react-native";

import { generateHistory, HISTORY_TODAY } from "@/tests/support/histories";
import { usePhoneInsets } from "@/tests/support/phone/insets";
import {
  isAndroid,
  launch,
  returnToApp,
  showKeyboard,
  tap,
} from "@/tests/support/phone/phone";

const WINDOW = { width: 375, height: 667, scale: 2 };
const [STATUS_BAR, HEADER, KEYBOARD] = [20, 56, isAndroid ? 300 : 260];
const CONTROLS = ["button", "radio", "tab", "switch"];

const textOf = (node) =>
  typeof node === "string" ? node : (node.children ?? []).map(textOf).join("");

/** A rendered node as Yoga takes it. Text is estimated, and a native header is only the room that it takes. */
function treeOf({ type, props, children }, phone) {
  const style = { ...StyleSheet.flatten(props.style) };
  const isControl =
    type === "TextInput" ||
    CONTROLS.includes(props.role ?? props.accessibilityRole);
  const name =
    isControl && !props.testID?.endsWith("backdrop")
      ? (props.testID ?? props["aria-label"] ?? props.accessibilityLabel)
      : undefined;
  if (type === "Text" || type === "TextInput") {
    const scale =
      props.allowFontScaling === false
        ? 1
        : Math.min(phone.fontScale, props.maxFontSizeMultiplier ?? Infinity);
    const size = (style.fontSize ?? 14) * scale;
    const text = {
      width: 0.55 * size * textOf({ children }).length,
      lineHeight: style.lineHeight ? style.lineHeight * scale : 1.2 * size,
      mostLines: props.numberOfLines,
    };
    return { name, style, text, children: [] };
  }
  const shown = (children ?? [])

    .filter(
      (child) => StyleSheet.flatten(child.props.style)?.display !== "none"
    )
    .filter((child) => !child.props["aria-hidden"] || child.type === "Text")
    .filter((child) => child.type !== "RNSScreenStackHeaderConfig");
  const inner = shown.map((child) => treeOf(child, phone));
  if (type === "RCTScrollView") {
    Object.assign(
      inner[0].style,
      StyleSheet.flatten(props.contentContainerStyle),
      props.horizontal && { flexDirection: "row" }
    );
    const scrolling = {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: props.horizontal ? "row" : "column",
      overflow: "scroll",
    };
    return {
      name: "a scroll view",
      style: { ...scrolling, ...style },
      children: inner,
    };
  }
  if (
    children?.some(
      (child) =>
        child.type === "RNSScreenStackHeaderConfig" && !child.props.hidden
    )
  )
    style.top = STATUS_BAR + HEADER;
  // The sheet's library puts it at the foot of the screen, raised by the height that the keyboard reports.
  if (props.testID === "sheet")
    Object.assign(style, {
      position: "absolute",
      left: 0,
      right: 0,
      bottom: phone.reported,
    });
  return { name, style, children: inner };
}

/** Screens learn the tab bar's height from its layout event, which no test renderer sends. */
function reportFixedHeights() {
  for (const view of screen.UNSAFE_root.findAllByType("View")) {
    const { height } = StyleSheet.flatten(view.props.style) ?? {};
    if (view.props.onLayout && typeof height === "number")
      act(() =>
        view.props.onLayout({ nativeEvent: { layout: { ...WINDOW, height } } })
      );
  }
}

/** What is wrong with the screen on show, on each phone. */
async function faultsOnShow(mainButton) {
  const phones = [];
  for (const bottom of [0, 24, 34, 48]) {
    for (const fontScale of [1, 2]) {
      for (const keyboard of mainButton ? [0, KEYBOARD] : [0]) {
        act(() => {
          usePhoneInsets.setState({ top: STATUS_BAR, bottom });
          Dimensions.set({ window: { ...WINDOW, fontScale } });
        });
        reportFixedHeights();
        const phone = {
          bottom,
          fontScale,
          keyboard,
          reported: await showKeyboard(keyboard),
        };
        const children = [screen.toJSON()]
          .flat()
          .map((root) => treeOf(root, phone));
        phones.push({
          ...phone,
          tree: {
            style: { width: WINDOW.width, height: WINDOW.height },
            children,
          },
        });
      }
    }
  }
  await showKeyboard(0);
  const input = JSON.stringify(phones.map(({ tree }) => tree));
  const laidOut = JSON.parse(
    execFileSync(process.execPath, ["tests/support/phone/yoga.mjs"], { input })
  );
  return phones.flatMap(({ bottom, fontScale, keyboard }, index) => {
    const floor = WINDOW.height - Math.max(bottom, keyboard);
    // Nothing is typed into the tabs, so a keyboard may lie over them.
    const boxes = laidOut[index].filter(
      ({ name }) => keyboard === 0 || !/^(tab-|add-expense)/.test(name)
    );
    expect(boxes.map(({ name }) => name)).toContain(
      mainButton ?? "a scroll view"
    );
    return boxes
      .filter(
        (box) =>
          box.width < 16 ||
          box.height < 16 ||
          (!box.scrolls && (box.top < STATUS_BAR || box.bottom > floor + 0.5))
      )
      .map(
        (box) =>
          `${box.name} is at ${box.top} to ${box.bottom}, with inset ${bottom}, text ${fontScale} and keyboard ${keyboard}`
      );
  });
}

const history = generateHistory({ periods: 3, perPeriod: 8 });

// Each is the taps that lead to it, and for a form its main button.
test.each(
  [
    ["Today", []],
    ["Calendar", ["tab-calendar"]],
    ["Flow", ["tab-flow"]],
    ["the months", ["tab-flow", "flow-months"]],
    ["the bills", ["open-bills"]],
    ["History", ["open-history"]],
    ["a report", ["open-history", "history-row"]],
    ["Settings", ["open-settings"]],
    ["a category", ["category-row-food"]],
    ["Why this number", ["today-limit"]],
    ["the expenses", ["open-expenses"], "list-add"],
    ["the entry form", ["add-expense"], "expense-save"],
    ["Match my bank", ["open-match"], "match-save"],
    ["the plan", ["open-settings", "open-plan"], "plan-save"],
    ["setup's steps", ["open-settings", "replay-coach"], "setup-next"],
    ["the card's dates", ["tab-flow", "open-card-dates"], "card-save"],
    ["the payday form", ["income-arrived", "confirm-yes"], "income-confirm"],
    ["the Move sheet", ["category-row-food", "transfer-open"], "transfer-save"],
    ["a dialog with a field", ["open-settings", "delete-all"], "confirm-yes"],
  ].map(([name, taps, mainButton]) => ({ name, taps, mainButton }))
)(
  "on $name, no control has collapsed or lies under a system bar or the keyboard",
  async ({ taps, mainButton }) => {
    await launch(HISTORY_TODAY, "12:00", history);
    await tap(...taps);
    const field = screen.queryByTestId(/^(expense|transfer|income)-amount$/);
    if (field) {
      fireEvent(field, "focus");
      fireEvent.changeText(field, "90000");
    }
    expect(await faultsOnShow(mainButton)).toEqual([]);
  }
);

test("the same holds for a payday that is due, and for Recovery", async () => {
  await launch("2027-01-25", "12:00", history);
  expect(await faultsOnShow("income-confirm")).toEqual([]);
  await AsyncStorage.clear();
  await returnToApp();
  expect(await faultsOnShow()).toEqual([]);
});
