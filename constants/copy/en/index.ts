import { backupCopy, csvCopy } from "./backup";
import { billCopy } from "./bills";
import { calendarCopy } from "./calendar";
import { categoryCopy } from "./categories";
import { commonCopy } from "./common";
import { expenseCopy, receivedCopy } from "./expenses";
import { cardCopy, flowCopy } from "./flow";
import { amountCopy, dateCopy } from "./formats";
import { matchCopy } from "./match";
import { periodCopy, savingsCopy, scheduleCopy } from "./periods";
import { problemCopy } from "./problems";
import { recoveryCopy } from "./recovery";
import { settingsCopy } from "./settings";
import { setupCopy } from "./setup";
import { todayCopy } from "./today";

export const en = {
  ...commonCopy,
  amounts: amountCopy,
  backup: backupCopy,
  bills: billCopy,
  calendar: calendarCopy,
  card: cardCopy,
  category: categoryCopy,
  csv: csvCopy,
  dates: dateCopy,
  expense: expenseCopy,
  flow: flowCopy,
  match: matchCopy,
  period: periodCopy,
  problems: problemCopy,
  received: receivedCopy,
  recovery: recoveryCopy,
  savings: savingsCopy,
  schedule: scheduleCopy,
  settings: settingsCopy,
  setup: setupCopy,
  today: todayCopy,
};
