import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";

import { writeBackup } from "@/lib/backup/backup-format";
import { useAppStore } from "@/lib/store";
import { MONDAY, started } from "@/tests/support/budgets";
import { phoneFiles, phonePicks } from "@/tests/support/phone/files";
import { phoneNotifications } from "@/tests/support/phone/notifications";
import { launch, returnToApp, tap } from "@/tests/support/phone/phone";
import { phoneRegion } from "@/tests/support/phone/region";

test("Trap, the share sheet: a backup can be saved to a folder, and cancelling is no error", async () => {
  const budget = started();
  await launch(MONDAY, "12:00", budget);
  await tap("open-settings", "backup-export", "confirm-yes");
  expect(screen.queryByTestId("backup-error")).toBeNull();
  expect(useAppStore.getState().budget.exportedOn).toBeUndefined();

  expect(phonePicks.startedIn).toMatch(/Documents$/);
  phonePicks.folder = "content/Documents";
  await tap("backup-export", "confirm-yes");
  expect(
    phoneFiles.get("content/Documents/paycheck-cycle-budget-2027-01-04.json")
  ).toBe(writeBackup(budget));
});

test("Trap, a channel switched off: the hint shows though the permission reads granted", async () => {
  await launch(MONDAY, "09:00", started());
  await tap("open-settings", "reminder-switch");
  phoneNotifications.channel.importance = 2;
  await returnToApp(MONDAY, "10:00");
  expect(screen.getByTestId("reminder-hint")).toBeOnTheScreen();
});

test("in Korean the channel is named in Korean, and words are joined against breaking", async () => {
  phoneRegion.language = "ko";
  await launch(MONDAY, "09:00", started());
  expect(screen.getByTestId("today-left")).toHaveTextContent("10,000\u2060원");
  await tap("open-settings", "reminder-switch");
  expect(phoneNotifications.channel.name).toBe("매일 기록 알림");
});
