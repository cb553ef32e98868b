import { copy } from "@/constants/copy";
import { groupDigits, shortDigits, signedWon, won } from "@/lib/format/won";
import { useAppStore } from "@/lib/store";

type Format = (amount: number) => string;

export interface MoneyText {
  won: Format;
  signed: Format;
  digits: Format;
  short: Format;
  /** A remainder: "Over by" where it is negative. */
  leftOrOver: Format;
}

/** Forms use this one, since the eye does not hide what is being typed. */
export const shownMoney: MoneyText = {
  won,
  signed: signedWon,
  digits: groupDigits,
  short: shortDigits,
  leftOrOver: (left) => (left < 0 ? copy.overBy(won(-left)) : won(left)),
};

const bullets = () => copy.hiddenAmount;
const wonBullets = () => `₩${copy.hiddenAmount}`;

const hiddenMoney: MoneyText = {
  won: wonBullets,
  signed: wonBullets,
  digits: bullets,
  short: bullets,
  leftOrOver: (left) => (left < 0 ? copy.overBy(wonBullets()) : wonBullets()),
};

/** Every amount outside a form goes through here, so the eye misses none. */
export function useMoney(): MoneyText {
  const isHidden = useAppStore((state) => state.budget?.settings.amountsHidden);
  return isHidden ? hiddenMoney : shownMoney;
}
