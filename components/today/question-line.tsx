import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { navigate } from "@/app/navigation/routes";
import { AmountField } from "@/components/form/amount-field";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { cardFrame } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { space } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useColors } from "@/hooks/use-colors";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { useForm } from "@/hooks/use-form";
import { useFailureToast } from "@/hooks/use-task";
import { totalOf } from "@/lib/engine/basics/money";
import { nothingRecordedSince } from "@/lib/engine/entries/habits";
import { billAwaitingPay } from "@/lib/engine/limits/kept";
import { surplusToSave } from "@/lib/engine/limits/today";
import { keptBy, leftToSpend } from "@/lib/engine/periods/period";
import { changePlan, saveSurplus } from "@/lib/engine/periods/plan";
import { billsAfterLastDay } from "@/lib/engine/periods/varying-pay";
import { nameOf } from "@/lib/format";
import { readPay } from "@/lib/input/setup-values";
import { actions } from "@/lib/store";
import type { Expense } from "@/types";

interface Answer {
  title: string;
  testID: string;
  run(): unknown;
}

interface LineProps extends PropsWithChildren {
  text?: string;
  answers: Answer[];
  testID: string;
}

function Line({ text, answers, testID, children }: LineProps): ReactElement {
  const toastFailure = useFailureToast();
  return (
    <Row wraps style={[cardFrame(useColors()), styles.line]} testID={testID}>
      {children ?? <AppText style={styles.text}>{text}</AppText>}
      {answers.map(({ run, ...button }) => (
        <Button
          key={button.testID}
          {...button}
          look="plain"
          onPress={() => void Promise.resolve(run()).catch(toastFailure)}
        />
      ))}
    </Row>
  );
}

/** Today's one question: the most pressing of those that apply. */
export function QuestionLine(): ReactElement | null {
  const copy = useCopy();
  const text = copy.today.questions;
  const money = useMoney();
  const { budget, today } = useBudget();
  const { settings, open } = budget;
  const hasSavings = open.period.savingsGoal > 0;

  if (settings.explainsKept && keptBy(open) > 0) {
    const explain = async () => {
      const { noteTitle: title, note, gotIt, lowerSavings } = copy.kept;
      const answer = await actions.ask({
        title,
        body: note(hasSavings),
        yes: gotIt,
        other: hasSavings ? lowerSavings : undefined,
      });
      await actions.setPreferences({ explainsKept: undefined });
      if (answer === "other") navigate("Plan");
    };
    return (
      <Line
        text={text.limitFell}
        answers={[{ title: text.why, run: explain, testID: "kept-note-why" }]}
        testID="kept-note"
      />
    );
  }
  const unfunded = billAwaitingPay(budget, today);
  if (unfunded) return <UsualPayLine bill={unfunded} />;
  if (leftToSpend(open) <= 0) {
    const received = {
      title: text.gotMoney,
      run: () => navigate("Entry", { type: "received" }),
      testID: "way-out-received",
    };
    const savings = {
      title: text.useSavings,
      run: () => navigate("Plan"),
      testID: "way-out-savings",
    };
    return (
      <Line
        text={text.nothingLeft}
        answers={hasSavings ? [received, savings] : [received]}
        testID="ways-out"
      />
    );
  }
  const since = nothingRecordedSince(budget, today);
  const following = billsAfterLastDay(budget, today);
  if (following) {
    const [first] = following;
    const words = first
      ? text.thenBills(
          nameOf(first, copy),
          copy.dates.short(first.date),
          following.length - 1,
          money.won(totalOf(following))
        )
      : text.endsSoon;
    return (
      <Line
        text={words}
        answers={[
          {
            title: text.lastLonger,
            run: () => navigate("Payday"),
            testID: "last-longer",
          },
        ]}
        testID="last-days"
      />
    );
  }
  if (since) {
    const answers = [
      {
        title: text.catchUp,
        run: () => navigate("Match"),
        testID: "catch-up-match",
      },
      {
        title: text.spentNothing,
        run: () => actions.setPreferences({ caughtUpOn: today }),
        testID: "catch-up-nothing",
      },
    ];
    return (
      <Line
        text={text.quietSince(copy.dates.short(since))}
        answers={answers}
        testID="catch-up"
      />
    );
  }
  const surplus = surplusToSave(budget, today);
  if (surplus > 0) {
    const run = () =>
      actions.commit((before, at) => saveSurplus(before, surplus, at));
    return (
      <Line
        text={text.spare(money.won(surplus))}
        answers={[{ title: text.saveIt, run, testID: "save-surplus" }]}
        testID="surplus"
      />
    );
  }
  // Asked once, of someone whose data is from before bills could repeat.
  if (settings.billsAsked) return null;
  const answer = () => actions.setPreferences({ billsAsked: true });
  const answers = [
    {
      title: text.yes,
      run: () => answer().then(() => navigate("Bills")),
      testID: "bills-question-add",
    },
    { title: text.no, run: answer, testID: "bills-question-done" },
  ];
  return (
    <Line text={text.billsRepeat} answers={answers} testID="bills-question" />
  );
}

function UsualPayLine({ bill }: { bill: Expense }): ReactElement {
  const copy = useCopy();
  const form = useForm({
    defaults: { expectedIncome: "" },
    change: (values, before, at) =>
      changePlan(
        before,
        { expectedIncome: readPay("expectedIncome", values.expectedIncome) },
        at
      ),
  });
  return (
    <Line
      answers={[
        { title: copy.save, run: () => form.save(), testID: "usual-pay-save" },
      ]}
      testID="ask-pay"
    >
      <View style={styles.text}>
        <AmountField
          label={copy.kept.askPay(nameOf(bill, copy))}
          {...form.field("expectedIncome")}
          error={form.errorFor("expectedIncome") ?? form.error}
          testID="usual-pay"
        />
      </View>
    </Line>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    columnGap: 0,
    justifyContent: "flex-end",
  },
  text: { flexGrow: 1, flexBasis: 110, paddingVertical: space.xs },
});
