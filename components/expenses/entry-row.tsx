import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { categoryLook, palette, type IconName } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useFailureToast } from "@/hooks/use-explain";
import { useMoney } from "@/hooks/use-money";
import { useRemoval } from "@/hooks/use-removal";
import type { Entry } from "@/lib/engine/entries/lists";
import { nameOf } from "@/lib/format/names";
import { useAppStore } from "@/lib/store";
import type { Receipt } from "@/types";

interface EntryRowProps {
  entry: Entry;
  /** Inside a card, a row has no frame of its own. */
  isBare?: boolean;
  showsDate?: boolean;
  testID?: string;
}

const RECEIPT_ICONS: Record<Receipt["kind"], IconName> = {
  income: "arrow-down",
  refund: "cash-refund",
  correction: "bank",
};

/** Opens Edit, unless its period is closed. A correction can only be deleted. */
export function EntryRow({
  entry,
  isBare,
  showsDate,
  testID,
}: EntryRowProps): ReactElement {
  const copy = useCopy();
  const money = useMoney();
  const navigation = useNavigation();
  const { deleteOne } = useRemoval();
  const toastFailure = useFailureToast();
  const { record } = entry;
  const isOpen = useAppStore(
    (state) => state.budget?.open.period.id === record.periodId
  );

  const details = (...own: (string | false | undefined)[]) =>
    [
      showsDate && copy.dates.withWeekday(record.date),
      ...own,
      !isOpen && copy.expense.closed,
    ]
      .filter(Boolean)
      .join(" · ");
  const row = { title: nameOf(record, copy), isBare };
  const whileOpen = (onPress: () => void) => (isOpen ? onPress : undefined);

  if (entry.type === "receipt") {
    const { record: receipt, paidFor } = entry;
    const { kind, memo, amount } = receipt;
    const target = paidFor
      ? copy.received.forExpense(nameOf(paidFor, copy))
      : copy.received.origins[kind];
    return (
      <ListRow
        {...row}
        icon={RECEIPT_ICONS[kind]}
        color={amount > 0 ? palette.green : palette.muted}
        detail={details(
          memo && copy.receiptKinds[kind],
          target,
          receipt.toCard && copy.received.toCardShort
        )}
        amount={money.signed(amount)}
        amountColor={amount > 0 ? palette.green : undefined}
        onPress={whileOpen(() =>
          kind === "correction"
            ? void deleteOne(receipt).catch(toastFailure)
            : navigation.navigate("Entry", { receipt })
        )}
        testID="receipt-row"
      />
    );
  }

  const { record: expense, cost } = entry;
  const {
    category,
    memo,
    method,
    fixed,
    seriesId,
    occurrence = 1,
    instalments,
  } = expense;
  const repeats = instalments
    ? copy.bills.instalment(occurrence, instalments)
    : copy.bills.monthly;
  return (
    <ListRow
      {...row}
      {...categoryLook[category]}
      detail={details(
        memo && copy.categories[category],
        copy.methods[method],
        fixed && (seriesId ? repeats : copy.expense.types.bill),
        cost !== expense.amount &&
          copy.received.price(money.won(expense.amount))
      )}
      amount={money.won(cost)}
      onPress={whileOpen(() => navigation.navigate("Entry", { expense }))}
      testID={testID ?? "expense-row"}
    />
  );
}
