import type { Copy } from "@/constants/copy";
import { groupDigits } from "@/lib/format/digits";
import { useAppStore } from "@/lib/store";

import { useCopy } from "./use-copy";

type Format = (amount: number) => string;

export interface MoneyText {
  won: Format;
  signed: Format;
  digits: Format;
  short: Format;
  /** A remainder: "Over by" where it is negative. */
  leftOrOver: Format;
}

const bullets = () => "••••";

function moneyText({ amounts }: Copy, isHidden: boolean): MoneyText {
  const won = isHidden ? () => amounts.hidden : amounts.won;
  return {
    won,
    signed: (amount) => (amount > 0 && !isHidden ? "+" : "") + won(amount),
    digits: isHidden ? bullets : groupDigits,
    short: isHidden ? bullets : amounts.short,
    leftOrOver: (left) => (left < 0 ? amounts.overBy(won(-left)) : won(left)),
  };
}

export const useAmountsHidden = (): boolean =>
  useAppStore((state) => state.budget?.settings.amountsHidden === true);

/** Every amount on show goes through here, so the eye misses none. */
export function useMoney(): MoneyText {
  return moneyText(useCopy(), useAmountsHidden());
}
