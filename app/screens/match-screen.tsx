import { type ComponentProps, type ReactElement, useState } from "react";

import { EffectLine } from "@/components/expenses/effect-line";
import { AmountField } from "@/components/form/amount-field";
import { ChoiceChips, SwitchRow } from "@/components/form/choices";
import { FormScreen } from "@/components/form/form-screen";
import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { FoldedList } from "@/components/ui/lists";
import { useBudget } from "@/hooks/use-budget";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { useScreenForm } from "@/hooks/use-form";
import { isOtherMoney } from "@/hooks/use-payday-form";
import { Refusal } from "@/lib/engine/basics/refusal";
import { nextWaiting } from "@/lib/engine/bills/series";
import { oldestFirst } from "@/lib/engine/entries/lists";
import {
  matchBank,
  type MatchInput,
  mayBePay,
} from "@/lib/engine/entries/matching";
import { mayOweOnCard } from "@/lib/engine/periods/history";
import { datedAfter } from "@/lib/engine/periods/period";
import { nameOf } from "@/lib/format";
import {
  readAmount,
  readAmountOrZero,
  readOptionalAmount,
  readSignedAmount,
} from "@/lib/input/read-amount";
import { newId } from "@/lib/new-id";
import { actions } from "@/lib/store";
import type { Budget } from "@/types";

interface MatchValues extends Record<
  "have" | "elsewhere" | "unpaid" | "amount",
  string
> {
  isTotal: boolean;
  paidEarly: string[];
}

/** Left empty, a debt on the card would be offered as money to spend. */
function readUnpaid(text: string, mayOwe: boolean): number {
  const unpaid = readOptionalAmount("unpaid", text);
  if (unpaid === null && mayOwe)
    throw new Refusal("unpaid", { kind: "unpaidMissing" });
  return unpaid ?? 0;
}

const readMatch = (
  id: string,
  values: MatchValues,
  mayOwe: boolean
): MatchInput =>
  values.isTotal
    ? { id, unrecorded: readAmount("amount", values.amount) }
    : {
        id,
        have: readSignedAmount("have", values.have),
        elsewhere: readAmountOrZero("elsewhere", values.elsewhere),
        unpaid: readUnpaid(values.unpaid, mayOwe),
        paidEarly: values.paidEarly,
      };

export function MatchScreen(): ReactElement {
  const copy = useCopy();
  const text = copy.match;
  const money = useMoney();
  const { budget, today } = useBudget();
  const [id] = useState(newId);
  const correctionIn = ({ open }: Budget) =>
    open.receipts.find((each) => each.id === id)?.amount ?? 0;
  const form = useScreenForm<MatchValues, Budget>({
    defaults: {
      isTotal: false,
      paidEarly: [],
      have: "",
      elsewhere: String(budget.settings.savedElsewhere || ""),
      unpaid: "",
      amount: "",
    },
    change: (values, before, at) =>
      matchBank(
        before,
        readMatch(id, values, mayOweOnCard(before, at.today)),
        at
      ),
    onSaved: (after) =>
      actions.showToast({
        message: correctionIn(after) ? text.corrected : text.agrees,
      }),
  });
  const {
    after,
    values: { isTotal, paidEarly },
  } = form;

  const ahead = oldestFirst([
    ...datedAfter(today, budget.open.expenses),
    ...nextWaiting(budget),
  ]);
  const askIfPay = async () =>
    !after ||
    !mayBePay(budget.open.period, correctionIn(after)) ||
    (await isOtherMoney(copy, form))
      ? {}
      : undefined;

  const amountField = (
    name: Exclude<keyof MatchValues, "isTotal" | "paidEarly">,
    testID: string,
    hint: string
  ) => (
    <AmountField
      label={text.labels[name]}
      hint={hint}
      takes={name === "have" ? "minus" : undefined}
      {...form.field(name)}
      testID={testID}
    />
  );

  return (
    <FormScreen
      form={form}
      testID="match-save"
      onSave={() => form.save(askIfPay)}
      note={
        after && (
          <MatchOutcome
            difference={correctionIn(after)}
            before={budget}
            after={after}
            id={id}
          />
        )
      }
    >
      <ChoiceChips
        label={text.title}
        hidesLabel
        columns={2}
        {...form.field("isTotal")}
        choices={[
          { value: false, title: text.byBalance, testID: "match-by-balance" },
          { value: true, title: text.byTotal, testID: "match-by-total" },
        ]}
      />
      {isTotal ? (
        <TitledCard key="total" icon="sigma" title={text.totalTitle}>
          {amountField("amount", "match-unrecorded", text.unrecordedHint)}
        </TitledCard>
      ) : (
        <TitledCard key="balance" icon="bank" title={text.balanceTitle}>
          {amountField("have", "match-have", text.haveHint)}
          {amountField("elsewhere", "match-elsewhere", text.elsewhereHint)}
          {amountField("unpaid", "match-card", text.unpaidHint)}
        </TitledCard>
      )}
      {!isTotal && ahead.length > 0 && (
        <TitledCard icon="pin" title={text.leaveOut} testID="match-ahead">
          <AppText kind="caption">{text.leaveOutHint}</AppText>
          <FoldedList
            items={ahead}
            renderItem={(bill) => (
              <SwitchRow
                key={bill.id}
                label={`${copy.dates.short(bill.date)} · ${nameOf(bill, copy)} · ${money.won(bill.amount)}`}
                value={paidEarly.includes(bill.id)}
                onChange={(on) =>
                  form.set({
                    paidEarly: on
                      ? [...paidEarly, bill.id]
                      : paidEarly.filter((each) => each !== bill.id),
                  })
                }
                testID="match-paid-early"
              />
            )}
          />
        </TitledCard>
      )}
    </FormScreen>
  );
}

function MatchOutcome({
  difference,
  ...effect
}: { difference: number } & ComponentProps<typeof EffectLine>): ReactElement {
  const text = useCopy().match;
  const amount = useMoney().won(Math.abs(difference));
  const gap = difference < 0 ? text.less(amount) : text.more(amount);
  return (
    <>
      <AppText kind="strong" testID="match-difference">
        {difference === 0 ? text.agrees : gap}
      </AppText>
      {difference !== 0 && <EffectLine {...effect} />}
    </>
  );
}
