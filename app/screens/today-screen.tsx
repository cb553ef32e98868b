import { TabActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useDeferredValue, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { navigate } from "@/app/navigation/routes";
import {
  CategoryProgress,
  describeStanding,
} from "@/components/categories/category-progress";
import { EntryRow } from "@/components/expenses/entry-row";
import { BillsRow } from "@/components/periods/period-rows";
import {
  RedateButton,
  UndoCloseButton,
} from "@/components/periods/undo-close-button";
import { LimitCard, PeriodTiles } from "@/components/today/limit-card";
import { QuestionLine } from "@/components/today/question-line";
import { WeekCard } from "@/components/today/week-card";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { cardFrame, TitledCard } from "@/components/ui/card";
import { ListRow } from "@/components/ui/lists";
import { ButtonRow, Row } from "@/components/ui/row";
import { BelowTheFold, CardStack, Screen } from "@/components/ui/screen";
import { Touchable } from "@/components/ui/touchable";
import { CATEGORIES } from "@/constants/categories";
import { space } from "@/constants/theme";
import { useBudget, useDeferredBudget, useToday } from "@/hooks/use-budget";
import { useColors } from "@/hooks/use-colors";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { isComplete, useClosedLedgers } from "@/hooks/use-history";
import { pacedStandings } from "@/lib/engine/categories/standings";
import { entriesOn } from "@/lib/engine/entries/lists";
import { type TodayFigures, todayFigures } from "@/lib/engine/limits/today";
import { isUnusualDayForPay, payVaries } from "@/lib/engine/periods/payday";
import { isIncomeDue } from "@/lib/engine/periods/period";
import {
  nextCardBill,
  periodsOnStatements,
} from "@/lib/engine/summaries/statements";
import { actions, useAppStore } from "@/lib/store";

import { PaydayScreen } from "./payday-screen";

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const { budget, today } = useBudget();
  const { period } = budget.open;
  const isDue = isIncomeDue(period, today);

  useEffect(() => {
    if (!isDue) return;
    actions.showSheet(undefined);
    navigation.dispatch(TabActions.jumpTo("Today"));
  }, [isDue, navigation]);

  return isDue ? <PaydayScreen key={period.id} /> : <TodayCards />;
}

function TodayCards(): ReactElement {
  const { budget, today } = useBudget();
  const figures = todayFigures(budget, today);
  return (
    <Screen>
      <CardStack>
        <ClockCard />
        <LimitCard figures={figures} />
        <PeriodTiles figures={figures} />
        <QuestionLine />
        <CategoriesCard />
        <BelowTheFold>
          <LowerCards figures={figures} />
        </BelowTheFold>
      </CardStack>
    </Screen>
  );
}

/** Out of view, so after a save the figures above are drawn first. */
function LowerCards(latest: { figures: TodayFigures }): ReactElement {
  const text = useCopy().match;
  const { today } = useDeferredBudget();
  const figures = useDeferredValue(latest.figures);
  return (
    <>
      <TodaysExpensesCard />
      <WeekCard figures={figures} today={today} />
      <BillsRow />
      <CardBillRow />
      <ButtonRow>
        <Button
          look="outlined"
          grows
          icon="bank"
          title={text.title}
          onPress={() => navigate("Match")}
          testID="open-match"
        />
        <IncomeArrivedButton />
      </ButtonRow>
    </>
  );
}

function IncomeArrivedButton(): ReactElement {
  const copy = useCopy();
  const text = copy.period;
  const { budget, today } = useBudget();

  const open = async () => {
    const question = {
      title: text.isRegularTitle,
      body: text.isRegularBody(
        copy.dates.withWeekday(budget.open.period.nextIncomeDate)
      ),
      yes: text.isRegularYes,
      other: text.isRegularNo,
    };
    const answer =
      isUnusualDayForPay(budget.open, today) && !payVaries(budget.open.period)
        ? await actions.ask(question)
        : "yes";
    if (answer === "yes") navigate("Payday");
    if (answer === "other")
      navigate("Entry", { type: "received", isNotPay: true });
  };
  return (
    <Button
      look="outlined"
      grows
      icon="cash-plus"
      title={copy.today.incomeArrived}
      onPress={() => void open()}
      testID="income-arrived"
    />
  );
}

const MOST_ROWS = 5;

function TodaysExpensesCard(): ReactElement {
  const text = useCopy().today;
  const { budget, today } = useDeferredBudget();
  const entries = entriesOn([budget.open], today);
  const unlisted = entries.length - MOST_ROWS;
  return (
    <TitledCard
      icon="receipt-text"
      title={text.expenses}
      action={
        <Button
          look="plain"
          title={text.all}
          label={text.allExpenses}
          onPress={() => navigate("Expenses")}
          testID="open-expenses"
        />
      }
    >
      {entries.length === 0 && (
        <AppText color="onSurfaceVariant">{text.noExpenses}</AppText>
      )}
      {entries.slice(0, MOST_ROWS).map((entry) => (
        <EntryRow
          key={entry.record.id}
          entry={entry}
          isBare
          testID="today-expense"
        />
      ))}
      {unlisted > 0 && (
        <AppText kind="caption">{text.moreExpenses(unlisted)}</AppText>
      )}
    </TitledCard>
  );
}

/** Shown while the phone's date is before the open period's start. */
function ClockCard(): ReactElement | null {
  const { dates, today: text } = useCopy();
  const clockDay = useAppStore((state) => state.clockDay);
  const today = useToday();
  if (clockDay === today) return null;
  return (
    <TitledCard
      icon="clock-alert"
      title={text.clockTitle}
      accent="warning"
      testID="clock-notice"
    >
      <AppText>
        {text.clockBody(dates.full(clockDay), dates.full(today))}
      </AppText>
      <UndoCloseButton />
      <RedateButton />
    </TitledCard>
  );
}

function CategoriesCard(): ReactElement {
  const copy = useCopy();
  const money = useMoney();
  const { budget, today } = useBudget();
  const standings = pacedStandings(budget, today);
  const canCover = CATEGORIES.some((name) => standings[name].left > 0);
  return (
    <View
      role="group"
      aria-label={copy.today.categories}
      style={[cardFrame(useColors()), styles.categories]}
    >
      {CATEGORIES.map((category) => (
        <Row key={category}>
          <Touchable
            label={describeStanding(standings[category], copy, money)}
            onPress={() => navigate("Category", { category })}
            style={styles.category}
            testID={`category-row-${category}`}
          >
            <CategoryProgress
              standing={standings[category]}
              name="category"
              isInControl
            />
          </Touchable>
          {standings[category].left < 0 && canCover && (
            <Button
              look="plain"
              title={copy.category.cover}
              label={copy.category.coverLabel(copy.categories[category])}
              onPress={() => actions.showSheet({ name: "move", category })}
              testID={`cover-${category}`}
            />
          )}
        </Row>
      ))}
    </View>
  );
}

function CardBillRow(): ReactElement | null {
  const copy = useCopy();
  const money = useMoney();
  const { budget, today } = useDeferredBudget();
  const closed = useClosedLedgers(periodsOnStatements(budget, today));
  const bill =
    isComplete(closed) && nextCardBill(budget, closed.ledgers, today);
  if (!bill) return null;
  return (
    <ListRow
      icon="credit-card-clock-outline"
      color="secondary"
      title={copy.cardBill}
      amount={money.won(bill.amount)}
      detail={
        bill.date
          ? copy.card.due(copy.dates.withWeekday(bill.date))
          : copy.card.set
      }
      onPress={() => navigate("CardDates")}
      testID="next-card-bill"
    />
  );
}

const styles = StyleSheet.create({
  categories: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  category: { flex: 1 },
});
