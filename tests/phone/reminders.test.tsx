import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import dayjs from "dayjs";
import { Linking, Platform } from "react-native";

import { useAppStore } from "@/lib/store";
import { billed, MONDAY, started } from "@/tests/support/budgets";
import { phoneNotifications } from "@/tests/support/phone/notifications";
import {
  addExpense,
  launch,
  returnToApp,
  settled,
  tap,
  type,
} from "@/tests/support/phone/phone";

const scheduled = () =>
  phoneNotifications.scheduled.map(({ trigger }) =>
    dayjs(trigger.date).format("MM-DD HH:mm")
  );

async function launchWithReminder(time = "09:00") {
  await launch(MONDAY, time, started());
  await tap("open-settings", "reminder-switch", "back");
}

test("Acceptance check 9: a reminder is due at 21:00, unless an expense is recorded", async () => {
  await launchWithReminder();
  expect(scheduled()[0]).toBe("01-04 21:00");
  expect(scheduled()).toHaveLength(60);
  expect(JSON.stringify(phoneNotifications.scheduled[0].content)).not.toMatch(
    /[\d₩]/
  );
  expect(phoneNotifications.calls[0]).toBe(
    Platform.OS === "android" ? "channel" : "ask"
  );

  await addExpense("3000");
  expect(scheduled()).not.toContain("01-04 21:00");
});

test("Acceptance check 10: a refused permission reverts the toggle and shows the hint", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  phoneNotifications.answer = "denied";
  await launch(MONDAY, "09:00", started());
  await tap("open-settings", "reminder-switch");

  expect(screen.getByTestId("reminder-switch")).not.toBeChecked();
  expect(screen.getByTestId("reminder-hint")).toHaveTextContent(
    /system settings/
  );
  expect(scheduled()).toEqual([]);
  fireEvent.press(screen.getByLabelText("Open system settings"));
  expect(openSettings).toHaveBeenCalled();
});

test("Fault, reminder: after spending on Monday the next days still have one, and off leaves none", async () => {
  await launchWithReminder();
  await addExpense("3000");
  expect(scheduled().slice(0, 2)).toEqual(["01-05 21:00", "01-06 21:00"]);
  await tap("open-settings", "reminder-switch");
  expect(scheduled()).toEqual([]);
});

test("deleting the day's expense brings the reminder back, until its time has passed", async () => {
  await launchWithReminder();
  await addExpense("3000");
  await tap("today-expense", "expense-delete", "confirm-yes");
  expect(scheduled()[0]).toBe("01-04 21:00");
  await returnToApp(MONDAY, "21:01");
  expect(scheduled()[0]).toBe("01-05 21:00");
});

test("an expense still counts after its period is closed that same day", async () => {
  await launchWithReminder();
  await addExpense("3000");
  await tap("income-arrived", "confirm-yes");
  type("income-amount", "50000");
  await tap("income-confirm");
  expect(screen.getByText("You made it to payday")).toBeOnTheScreen();
  expect(scheduled()[0]).toBe("01-05 21:00");
});

test("a permission that is withdrawn shows the hint, which goes when it is given again", async () => {
  await launchWithReminder();
  await tap("open-settings");
  phoneNotifications.status = "denied";
  await returnToApp(MONDAY, "10:00");
  expect(screen.getByTestId("reminder-hint")).toBeOnTheScreen();

  phoneNotifications.status = "granted";
  await returnToApp(MONDAY, "10:05");
  expect(screen.queryByTestId("reminder-hint")).toBeNull();
  expect(scheduled()).toHaveLength(60);
});

test("only a change to the schedule touches it, and then only the reminders that differ", async () => {
  await launchWithReminder();
  phoneNotifications.calls = [];
  await tap("toggle-amounts");
  await returnToApp(MONDAY, "10:00");
  expect(phoneNotifications.calls).toEqual([]);
  await addExpense("3000");
  await addExpense("500");
  expect(phoneNotifications.calls).toEqual(["cancel"]);
});

test("a repeating bill that appears on a day does not cancel its reminder", async () => {
  await launch(MONDAY, "09:00", billed(started(), MONDAY, 5));
  await tap("open-settings", "reminder-switch", "back");
  await returnToApp("2027-02-04", "09:00");
  expect(useAppStore.getState().budget.open.expenses.at(-1).date).toBe(
    "2027-02-04"
  );
  expect(scheduled()[0]).toBe("02-04 21:00");
});

test("tapping a reminder opens the expense form, from the background or a cold start", async () => {
  await launchWithReminder();
  act(() => phoneNotifications.tap());
  await settled();
  expect(screen.getByTestId("expense-amount")).toBeOnTheScreen();

  screen.unmount();
  phoneNotifications.tap();
  await launch(MONDAY, "21:00");
  expect(screen.getByTestId("expense-amount")).toBeOnTheScreen();
  screen.unmount();
  await launch(MONDAY, "21:05");
  expect(screen.queryByTestId("expense-amount")).toBeNull();
});

test("reminders follow a change of language", async () => {
  await launchWithReminder();
  await tap("open-settings", "language-ko");
  expect(
    new Set(phoneNotifications.scheduled.map(({ content }) => content.title))
  ).toEqual(new Set(["오늘 쓴 돈이 있나요?"]));
  expect(scheduled()).toHaveLength(60);
});
