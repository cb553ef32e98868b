import { expect, jest, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import dayjs from "dayjs";
import { Linking, Platform } from "react-native";

import { MONDAY, started } from "@/tests/support/budgets";
import { phoneNotifications } from "@/tests/support/phone/notifications";
import {
  addExpense,
  launch,
  returnToApp,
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
  await tap("income-arrived");
  type("income-amount", "50000");
  await tap("income-confirm");
  expect(screen.getByText("Savings goal met")).toBeOnTheScreen();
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
