import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { AmountField } from "@/components/form/amount-field";
import {
  categoryChoices,
  ChoiceChips,
  methodChoices,
  SwitchRow,
} from "@/components/form/choices";
import { FieldFrame } from "@/components/form/field-frame";
import { PickerField } from "@/components/form/picker-field";
import { IncomeDateField } from "@/components/form/plan-fields";
import { Stepper } from "@/components/form/stepper";
import { TextField } from "@/components/form/text-field";
import { TitledCard } from "@/components/ui/card";
import { FoldedList } from "@/components/ui/lists";
import { ValueRow } from "@/components/ui/row";
import { BelowTheFold } from "@/components/ui/screen";
import { Touchable } from "@/components/ui/touchable";
import { MAX_INSTALMENTS, MIN_INSTALMENTS } from "@/constants/bounds";
import { useBudget } from "@/hooks/use-budget";
import { useCopy, useMoney } from "@/hooks/use-copy";
import type { Form } from "@/hooks/use-form";
import {
  canGoToCard,
  receiptDateRange,
  refundable,
} from "@/lib/engine/entries/receipts";
import { incomeDateRange, payVaries } from "@/lib/engine/periods/payday";
import { nameOf } from "@/lib/format";
import { EARLIER, type EntryValues, REPEATS } from "@/lib/input/entry-values";
import type { DayRange } from "@/types";

interface EntryFieldsProps {
  form: Form<EntryValues>;
}

interface ExpenseFieldsProps extends EntryFieldsProps {
  isBill: boolean;
  /** False for an occurrence, whose series is set already. */
  canRepeat: boolean;
  /** The usual entries, for a new expense. */
  usual?: ReactNode;
  range: DayRange;
  onSubmit(): void;
}

export function ExpenseFields({
  isBill,
  canRepeat,
  usual,
  range,
  onSubmit,
  form,
}: ExpenseFieldsProps): ReactElement {
  const copy = useCopy();
  const text = copy.expense;
  const { values } = form;
  const asksRepeat = isBill && canRepeat;
  const repeat = asksRepeat ? values.repeat : "once";
  const isOnCard = repeat === "instalments" && values.method === "credit";

  return (
    <>
      <AmountCard
        form={form}
        title={repeat === "instalments" ? copy.bills.total : text.amount}
        onSubmit={onSubmit}
      >
        {usual}
        <ChoiceChips
          label={text.category}
          columns={3}
          choices={categoryChoices("expense-category", copy)}
          {...form.field("category")}
        />
        <ChoiceChips
          label={text.method}
          columns={3}
          choices={methodChoices("expense-method", copy)}
          {...form.field("method")}
        />
        {asksRepeat && (
          <ChoiceChips
            label={copy.bills.howOften}
            columns={3}
            choices={(Object.keys(REPEATS) as EntryValues["repeat"][]).map(
              (value) => ({
                value,
                title: copy.bills.repeats[value],
                testID: `repeat-${value}`,
              })
            )}
            {...form.field("repeat")}
          />
        )}
        {repeat === "instalments" && (
          <Stepper
            label={copy.bills.months}
            {...form.field("instalments")}
            min={MIN_INSTALMENTS}
            max={MAX_INSTALMENTS}
            testID="repeat-months"
          />
        )}
      </AmountCard>
      <DetailsCard
        form={form}
        dateLabel={
          repeat === "once"
            ? text.date
            : isOnCard
              ? copy.bills.boughtOn
              : copy.bills.firstDate
        }
        range={range}
      />
    </>
  );
}

interface AmountCardProps extends EntryFieldsProps {
  title: string;
  onSubmit(): void;
  children: ReactNode;
}

function AmountCard({
  form,
  title,
  onSubmit,
  children,
}: AmountCardProps): ReactElement {
  return (
    <TitledCard icon="cash" title={title}>
      <AmountField
        autoFocus
        takes="sum"
        hidesLabel
        label={title}
        {...form.field("amount")}
        onSubmitEditing={onSubmit}
        testID="expense-amount"
      />
      {children}
    </TitledCard>
  );
}

interface DetailsCardProps extends EntryFieldsProps {
  dateLabel: string;
  range: DayRange;
}

function DetailsCard({
  form,
  dateLabel,
  range,
}: DetailsCardProps): ReactElement {
  const text = useCopy().expense;
  return (
    <BelowTheFold>
      <TitledCard icon="information" title={text.details}>
        <PickerField
          mode="date"
          label={dateLabel}
          {...form.field("date")}
          range={range}
          testID="expense-date"
        />
        {/* No maxLength: it would cut a syllable that is being composed. */}
        <TextField
          label={text.memo}
          {...form.field("memo")}
          testID="expense-memo"
        />
      </TitledCard>
    </BelowTheFold>
  );
}

const KINDS = ["income", "refund"] as const;

interface ReceivedFieldsProps extends EntryFieldsProps {
  id: string;
  onSubmit(): void;
  isNew: boolean;
}

export function ReceivedFields({
  form,
  id,
  onSubmit,
  isNew,
}: ReceivedFieldsProps): ReactElement {
  const copy = useCopy();
  const text = copy.received;
  const { budget, today } = useBudget();

  const { kind, refundFor } = form.values;
  const isRefund = kind === "refund";
  const offersLasting = isNew && !isRefund && payVaries(budget.open.period);
  const paidFor = isRefund
    ? budget.open.expenses.find(({ id }) => id === refundFor)
    : undefined;
  return (
    <>
      <AmountCard form={form} title={copy.expense.amount} onSubmit={onSubmit}>
        <ChoiceChips
          label={text.kind}
          hint={offersLasting ? undefined : text.hints[kind]}
          columns={2}
          choices={KINDS.map((value) => ({
            value,
            title: copy.receiptKinds[value],
            testID: `received-${value}`,
          }))}
          {...form.field("kind")}
        />
      </AmountCard>
      {offersLasting && (
        <TitledCard icon="calendar-clock" title={copy.schedule.next}>
          <SwitchRow
            label={copy.period.lastLonger}
            {...form.field("isPayment")}
            testID="received-is-payment"
          />
          {form.values.isPayment && (
            <IncomeDateField
              form={form}
              rhythm="varies"
              range={incomeDateRange(today, today, "varies")}
              testID="received-last-until"
            />
          )}
        </TitledCard>
      )}
      {isRefund && (
        <TitledCard icon="cash-refund" title={text.forWhat}>
          <RefundChoices form={form} id={id} />
          {refundFor && canGoToCard(paidFor) && (
            <SwitchRow
              label={text.toCard}
              {...form.field("toCard")}
              testID="refund-to-card"
            />
          )}
        </TitledCard>
      )}
      <DetailsCard
        form={form}
        dateLabel={copy.expense.date}
        range={receiptDateRange(budget.open.period, today, paidFor)}
      />
    </>
  );
}

function RefundChoices({
  id,
  form,
}: Omit<ReceivedFieldsProps, "onSubmit" | "isNew">): ReactElement {
  const copy = useCopy();
  const money = useMoney();
  const { budget, today } = useBudget();
  const { refundFor } = form.values;
  // The one that the form opened with leads, so that it is in view.
  const [leading] = useState(refundFor);
  const offered = refundable(budget.open, today, id).sort(
    (a, b) => Number(b.id === leading) - Number(a.id === leading)
  );

  const choice = (
    value: string,
    title: string,
    testID: string,
    amount?: string
  ) => (
    <Touchable
      key={value}
      role="radio"
      aria-checked={value === refundFor}
      label={amount ? `${title}, ${amount}` : title}
      onPress={() => form.set({ refundFor: value })}
      testID={testID}
    >
      <ValueRow
        icon={value === refundFor ? "radiobox-marked" : "radiobox-blank"}
        iconColor={value === refundFor ? "primary" : undefined}
        label={title}
        value={amount ?? ""}
      />
    </Touchable>
  );
  return (
    <FieldFrame
      label={copy.received.forWhat}
      hidesLabel
      error={form.errorFor("refundFor")}
    >
      <View role="radiogroup" aria-label={copy.received.forWhat}>
        <FoldedList
          items={offered}
          renderItem={(each) =>
            choice(
              each.id,
              `${copy.dates.short(each.date)} · ${nameOf(each, copy)}`,
              "refund-for",
              money.won(each.amount)
            )
          }
        />
        {choice(EARLIER, copy.received.earlier, "refund-earlier")}
      </View>
    </FieldFrame>
  );
}
