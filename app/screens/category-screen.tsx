import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ScreenProps } from "@/app/navigation/routes";
import { CategoryBar } from "@/components/categories/category-progress";
import {
  AddEntryButton,
  ExpenseList,
  NoExpensesYet,
} from "@/components/expenses/expense-list";
import { FormFooter } from "@/components/form/form-screen";
import { OverdraftNotice } from "@/components/periods/period-rows";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { FoldedList } from "@/components/ui/lists";
import { ErrorNotice, Notice } from "@/components/ui/notice";
import { AmountRow, Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { categoryIcons } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { useTask } from "@/hooks/use-task";
import { localDayOf } from "@/lib/clock";
import {
  type PacedStanding,
  pacedStandings,
} from "@/lib/engine/categories/standings";
import {
  transfersOf,
  undoOverrun,
  undoTransfer,
} from "@/lib/engine/categories/transfers";
import { findEntries } from "@/lib/engine/entries/lists";
import { actions } from "@/lib/store";
import type { Category, Ledger, Transfer } from "@/types";

export function CategoryScreen({
  route,
}: ScreenProps<"Category">): ReactElement {
  const { category } = route.params;
  const { budget, today } = useBudget();
  const { open } = budget;
  const entries = findEntries([open], { category });
  const standing = pacedStandings(budget, today)[category];
  return (
    <Screen
      footer={
        entries.length > 0 && (
          <FormFooter>
            <AddEntryButton
              look="outlined"
              start={{ category }}
              testID="category-add"
            />
          </FormFooter>
        )
      }
    >
      <ExpenseList
        entries={entries}
        empty={<NoExpensesYet category={category} />}
      >
        <StandingCard standing={standing} />
        <TransfersCard ledger={open} category={category} />
      </ExpenseList>
    </Screen>
  );
}

function StandingCard({ standing }: { standing: PacedStanding }): ReactElement {
  const copy = useCopy();
  const text = copy.category;
  const money = useMoney();
  const {
    category,
    dayToDay,
    left,
    overPace,
    percent,
    shared,
    allotted,
    movedIn,
    movedOut,
  } = standing;
  const accent = left < 0 ? "error" : category;
  return (
    <>
      <TitledCard
        icon={categoryIcons[category]}
        title={left < 0 ? copy.categories[category] : text.remaining}
        accent={accent}
      >
        <Figure
          size={34}
          color={left < 0 ? "error" : undefined}
          testID="detail-left"
        >
          {money.leftOrOver(left)}
        </Figure>
        <CategoryBar standing={standing} testID="detail-bar" />
        <AmountRow
          label={copy.spent}
          amount={dayToDay.spent}
          testID="detail-spent"
        />
        <AmountRow
          label={copy.limit}
          amount={dayToDay.limit}
          testID="detail-limit"
        />
        {left >= 0 && overPace > 0 && (
          <Notice
            icon="speedometer"
            text={text.tooFast(money.won(overPace))}
            testID="detail-pace"
          />
        )}
        <OverdraftNotice />
        <Button
          icon="swap-horizontal"
          title={text.move}
          onPress={() => actions.showSheet({ name: "move", category })}
          testID="transfer-open"
        />
      </TitledCard>
      <TitledCard icon="calculator-variant" title={copy.limit}>
        <AmountRow
          label={text.share(percent, money.won(shared))}
          amount={allotted}
        />
        <AmountRow isOptional isSigned label={text.movedIn} amount={movedIn} />
        <AmountRow isOptional label={text.movedOut} amount={-movedOut} />
        <AmountRow
          isOptional
          isTotal
          label={text.billsApart}
          amount={standing.bills}
          testID="detail-bills"
        />
      </TitledCard>
    </>
  );
}

interface TransfersCardProps {
  ledger: Ledger;
  category: Category;
}

function TransfersCard({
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
      await actions.commit((budget) => undoTransfer(budget, transfer.id));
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
