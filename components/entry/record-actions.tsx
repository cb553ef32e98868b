import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { palette } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import type { EntryForm } from "@/hooks/use-entry-form";
import { useMoney } from "@/hooks/use-money";
import { useRemoval } from "@/hooks/use-removal";
import { paidBackFor } from "@/lib/engine/entries/costs";
import type { EntryStart } from "@/lib/input/entry-values";

interface RecordActionsProps {
  entry: EntryForm;
  start: EntryStart;
}

/** What else can be done with the record that is being edited. */
export function RecordActions({
  entry,
  start: { expense, receipt },
}: RecordActionsProps): ReactElement | null {
  const copy = useCopy();
  const money = useMoney();
  const navigation = useNavigation();
  const removal = useRemoval();
  const { budget, today } = useBudget();
  const { series, form, leave } = entry;
  const record = expense ?? receipt;
  if (!record) return null;

  const removing = (remove: () => Promise<boolean>) => () =>
    form.run(async () => {
      if (await remove()) leave();
    });
  const paidBack = paidBackFor(budget.open.receipts).get(record.id);
  const getMoneyBack = () =>
    navigation.dispatch(
      StackActions.replace("Entry", { type: "received", refundFor: record.id })
    );

  return (
    <>
      {paidBack && (
        <Notice
          text={copy.received.paidBackSoFar(money.won(paidBack))}
          testID="expense-paid-back"
        />
      )}
      {expense && expense.date <= today && paidBack !== expense.amount && (
        <Button
          look="outlined"
          icon="cash-refund"
          title={copy.receiptKinds.refund}
          onPress={getMoneyBack}
          testID="expense-refund"
        />
      )}
      {series && (
        <Button
          look="outlined"
          icon="repeat-off"
          title={copy.bills.stop}
          onPress={removing(() => removal.stop(series))}
          testID="bill-stop"
        />
      )}
      <Button
        look="outlined"
        accent={palette.red}
        icon="delete"
        title={copy.expense.delete}
        onPress={removing(() =>
          expense && series
            ? removal.deleteOccurrence(expense, series)
            : removal.deleteOne(record)
        )}
        testID="expense-delete"
      />
    </>
  );
}
