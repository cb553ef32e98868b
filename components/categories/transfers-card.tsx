import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { FoldedList } from "@/components/ui/folded-list";
import { ErrorNotice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { useTask } from "@/hooks/use-task";
import { localDayOf } from "@/lib/clock";
import { transfersOf, undoOverrun } from "@/lib/engine/categories/transfers";
import { actions } from "@/lib/store";
import type { Category, Ledger, Transfer } from "@/types";

interface TransfersCardProps {
  ledger: Ledger;
  category: Category;
}

export function TransfersCard({
  ledger,
  category,
}: TransfersCardProps): ReactElement | null {
  const copy = useCopy();
  const text = copy.category;
  const money = useMoney();
  const { run, isBusy, error } = useTask();
  const transfers = transfersOf(ledger, category);
  if (transfers.length === 0) return null;

  const undo = (transfer: Transfer) =>
    run(async () => {
      const overrun = undoOverrun(ledger, transfer);
      const question = {
        title: text.undoTitle,
        body: text.undoBody(
          copy.categories[transfer.toCategory],
          money.won(overrun)
        ),
        yes: text.undo,
      };
      if (overrun > 0 && !(await actions.confirm(question))) return;
      await actions.undoTransfer(transfer.id);
      actions.showToast({ message: text.undone });
    });

  const renderTransfer = (transfer: Transfer) => {
    const from = copy.categories[transfer.fromCategory];
    const to = copy.categories[transfer.toCategory];
    const amount = money.won(transfer.amount);
    return (
      <Row key={transfer.id} spread wraps>
        <View style={styles.transfer}>
          <AppText kind="strong">{amount}</AppText>
          <AppText kind="caption">
            {text.route(
              from,
              to,
              copy.dates.short(localDayOf(transfer.createdAt))
            )}
          </AppText>
        </View>
        <Button
          look="outlined"
          icon="undo"
          title={text.undo}
          label={text.undoLabel(amount, from, to)}
          disabled={isBusy}
          onPress={() => undo(transfer)}
          testID="transfer-undo"
        />
      </Row>
    );
  };

  return (
    <TitledCard icon="swap-horizontal" title={text.transfers}>
      <ErrorNotice text={error} />
      <FoldedList items={transfers} renderItem={renderTransfer} />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  transfer: { flexGrow: 1, maxWidth: "100%" },
});
