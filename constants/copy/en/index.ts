import { backupCopy } from "./backup";
import { calendarCopy } from "./calendar";
import { categoryCopy } from "./categories";
import { commonCopy } from "./common";
import { expenseCopy } from "./expenses";
import { flowCopy } from "./flow";
import { amountCopy, dateCopy } from "./formats";
import { periodCopy } from "./periods";
import { problemCopy } from "./problems";
import { recoveryCopy } from "./recovery";
import { settingsCopy } from "./settings";
import { setupCopy } from "./setup";
import { todayCopy } from "./today";

export const en = {
  dates: dateCopy,
  amounts: amountCopy,
  ...commonCopy,
  backup: backupCopy,
  calendar: calendarCopy,
  category: categoryCopy,
  expense: expenseCopy,
  flow: flowCopy,
  period: periodCopy,
  problems: problemCopy,
  recovery: recoveryCopy,
  settings: settingsCopy,
  setup: setupCopy,
  today: todayCopy,
};
