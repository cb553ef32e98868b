import { expect, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";

import { writeBackup } from "@/lib/backup/backup-format";
import { MONDAY, spend, started } from "@/tests/support/budgets";
import { phoneFiles } from "@/tests/support/phone/files";
import { phoneNotifications } from "@/tests/support/phone/notifications";
import { launch, tap, type } from "@/tests/support/phone/phone";

const budget = spend(started(), MONDAY, 4_000, { memo: "점심 김밥" });

async function importText(text) {
  const uri = "cache/DocumentPicker/copy.bin";
  phoneFiles.set(uri, text);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri }] });
  await tap("backup-import");
}

test("an export goes to the share sheet, and is swept at the next launch", async () => {
  await launch(MONDAY, "12:00", budget);
  await tap("open-settings", "backup-export", "backup-export");
  const [uri] = shareAsync.mock.calls[1];
  expect(uri).toMatch(/paycheck-cycle-budget-2027-01-04\.json$/);
  expect(phoneFiles.get(uri)).toBe(writeBackup(budget));

  screen.unmount();
  await launch(MONDAY, "12:05");
  expect(phoneFiles.has(uri)).toBe(false);
});

test("an import drops a byte-order mark, and says when its reminder lacks permission", async () => {
  await launch(MONDAY, "12:00");
  const settings = { ...budget.settings, reminderEnabled: true };
  await importText(`\ufeff${writeBackup({ ...budget, settings })}`);
  await tap("confirm-yes");
  expect(screen.getByText("점심 김밥")).toBeOnTheScreen();
  await tap("open-settings");
  expect(screen.getByTestId("reminder-hint")).toBeOnTheScreen();
});

test("deleting all data clears the reminders and every file", async () => {
  await launch(MONDAY, "12:00", budget);
  await tap("open-settings", "reminder-switch", "backup-export");
  await importText("not a backup");
  await tap("delete-all");
  type("confirm-text", "DELETE");
  await tap("confirm-yes");
  expect(screen.getByTestId("setup-balance")).toBeOnTheScreen();
  expect([phoneNotifications.scheduled, [...phoneFiles]]).toEqual([[], []]);
});

test("a database that the system wiped leads to recovery, not to setup", async () => {
  await launch(MONDAY, "12:00", budget);
  screen.unmount();
  await AsyncStorage.clear();
  await launch(MONDAY, "12:05");
  expect(screen.getByTestId("recovery")).toHaveTextContent(/no longer there/);
});
