import { createContext, useContext } from "react";

import { catalogueFor, type Copy } from "@/constants/copy";
import { groupDigits } from "@/lib/format";
import { useAppStore } from "@/lib/store";
import { areAmountsHidden } from "@/lib/store/budget-slice";

export const CopyContext = createContext<Copy>(catalogueFor("en", "monthly"));

/** The one way that screens get text. */
export const useCopy = (): Copy => useContext(CopyContext);

type Format = (amount: number) => string;

export interface MoneyText {
  won: Format;
  signed: Format;
  digits: Format;
  /** For a narrow place. Amounts with one `scale` get one unit. */
  short(amount: number, scale?: number): string;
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

export const useAmountsHidden = (): boolean => useAppStore(areAmountsHidden);

/** Every amount on show goes through here, so the eye misses none. */
export function useMoney(): MoneyText {
  return moneyText(useCopy(), useAmountsHidden());
}
