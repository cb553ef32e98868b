import type { en } from "@/constants/copy/en";

import { backup, csv } from "./backup";
import { bills } from "./bills";
import { calendar } from "./calendar";
import { category } from "./categories";
import { common } from "./common";
import { expense, received } from "./expenses";
import { card, flow } from "./flow";
import { amounts, dates } from "./formats";
import { match } from "./match";
import { period, savings, schedule } from "./periods";
import { problems } from "./problems";
import { recovery } from "./recovery";
import { settings } from "./settings";
import { setup } from "./setup";
import { today } from "./today";

export const ko: typeof en = {
  ...common,
  amounts,
  backup,
  bills,
  calendar,
  card,
  category,
  csv,
  dates,
  expense,
  flow,
  match,
  period,
  problems,
  received,
  recovery,
  savings,
  schedule,
  settings,
  setup,
  today,
};
