import { backupCopy } from "./backup";
import { calendarCopy } from "./calendar";
import { categoryCopy } from "./categories";
import { commonCopy } from "./common";
import { expenseCopy } from "./expenses";
import { flowCopy } from "./flow";
import { periodCopy } from "./periods";
import { recoveryCopy } from "./recovery";
import { settingsCopy } from "./settings";
import { setupCopy } from "./setup";
import { todayCopy } from "./today";

/** Every string the app shows. Amounts and dates arrive already formatted. */
export const copy = {
  ...commonCopy,
  backup: backupCopy,
  calendar: calendarCopy,
  category: categoryCopy,
  expense: expenseCopy,
  flow: flowCopy,
  period: periodCopy,
  recovery: recoveryCopy,
  settings: settingsCopy,
  setup: setupCopy,
  today: todayCopy,
};
