import type { ReactElement } from "react";

import { EffectLine } from "@/components/expenses/effect-line";
import { EntryLine } from "@/components/expenses/entry-line";
import { AmountField } from "@/components/form/amount-field";
import { ChoiceChips } from "@/components/form/choice-chips";
import { FormFooter } from "@/components/form/form-footer";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { CardStack } from "@/components/ui/card-stack";
import { FoldedList } from "@/components/ui/folded-list";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useBudget } from "@/hooks/use-budget";
import { useClosedLedgers } from "@/hooks/use-closed-ledgers";
import { useCopy } from "@/hooks/use-copy";
import { useMatchForm } from "@/hooks/use-match-form";
import { useMoney } from "@/hooks/use-money";
import { liveExpenses } from "@/lib/engine/entries/expenses";
import { oldestFirst } from "@/lib/engine/entries/lists";
import type { EntryEffect } from "@/lib/engine/limits/entry-effect";
import { datedAfter } from "@/lib/engine/periods/period";
import {
  estimateUnpaidCard,
  periodsOnStatements,
} from "@/lib/engine/summaries/statements";

export function MatchScreen(): ReactElement {
  const copy = useCopy();
  const text = copy.match;
  const money = useMoney();
  const { budget, today } = useBudget();
  const { isQuick, setQuick, draft, form, outcome, save } = useMatchForm();
  const { ledgers } = useClosedLedgers(periodsOnStatements(budget, today));
  const estimate = estimateUnpaidCard(budget, ledgers, today);
  const ahead = oldestFirst(datedAfter(today, liveExpenses(budget)));

  const amountField = (
    name: keyof typeof draft.values,
    testID: string,
    hint: string
  ) => (
    <AmountField
      label={text.labels[name]}
      hint={hint}
      value={draft.values[name]}
      onChangeText={(typed) => draft.set({ [name]: typed })}
      error={form.errorFor(name === "unrecorded" ? "amount" : name)}
      testID={testID}
    />
  );

  return (
    <Screen
      footer={
        <FormFooter
          error={form.error}
          note={outcome && <MatchOutcome {...outcome} />}
        >
          <Button
            grows
            title={copy.save}
            isBusy={form.isBusy}
            onPress={save}
            testID="match-save"
          />
        </FormFooter>
      }
    >
      <CardStack>
        <ChoiceChips
          label={text.title}
          hidesLabel
          columns={2}
          value={isQuick}
          onChange={setQuick}
          choices={[
            { value: false, title: text.byBalance, testID: "match-by-balance" },
            { value: true, title: text.byTotal, testID: "match-by-total" },
          ]}
        />
        {isQuick ? (
          <TitledCard key="total" icon="sigma" title={text.totalTitle}>
            {amountField("unrecorded", "match-unrecorded", text.unrecordedHint)}
          </TitledCard>
        ) : (
          <TitledCard key="balance" icon="bank" title={text.balanceTitle}>
            {amountField("have", "match-have", text.haveHint)}
            {amountField("elsewhere", "match-elsewhere", text.elsewhereHint)}
            {amountField("unpaid", "match-card", text.unpaidHint)}
            {estimate > 0 && (
              <Notice
                text={text.estimate(money.won(estimate))}
                testID="match-estimate"
              />
            )}
          </TitledCard>
        )}
        {!isQuick && ahead.length > 0 && (
          <TitledCard icon="pin" title={text.leaveOut} testID="match-ahead">
            <AppText kind="caption">{text.leaveOutHint}</AppText>
            <FoldedList
              items={ahead}
              renderItem={(bill) => <EntryLine key={bill.id} record={bill} />}
            />
          </TitledCard>
        )}
        <Notice text={text.oneByOne} />
      </CardStack>
    </Screen>
  );
}

function MatchOutcome({
  difference,
  effect,
}: {
  difference: number;
  effect: EntryEffect;
}): ReactElement {
  const text = useCopy().match;
  const amount = useMoney().won(Math.abs(difference));
  const gap = difference < 0 ? text.less(amount) : text.more(amount);
  return (
    <>
      <AppText kind="strong" testID="match-difference">
        {difference === 0 ? text.agrees : gap}
      </AppText>
      {difference !== 0 && <EffectLine effect={effect} />}
    </>
  );
}
