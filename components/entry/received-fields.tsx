import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { ChoiceChips } from "@/components/form/choice-chips";
import { FieldFrame } from "@/components/form/field-frame";
import { SwitchRow } from "@/components/form/switch-row";
import { TitledCard } from "@/components/ui/card";
import { FoldedList } from "@/components/ui/folded-list";
import { Touchable } from "@/components/ui/touchable";
import { ValueRow } from "@/components/ui/value-row";
import { palette } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import type { EntryForm } from "@/hooks/use-entry-form";
import { useMoney } from "@/hooks/use-money";
import {
  canGoToCard,
  receiptDateRange,
  refundable,
} from "@/lib/engine/entries/receipts";
import { nameOf } from "@/lib/format/names";
import { EARLIER } from "@/lib/input/entry-values";

import { AmountCard, DetailsCard } from "./shared-fields";

const KINDS = ["income", "refund"] as const;

interface ReceivedFieldsProps {
  entry: EntryForm;
}

export function ReceivedFields({ entry }: ReceivedFieldsProps): ReactElement {
  const copy = useCopy();
  const text = copy.received;
  const { budget, today } = useBudget();
  const { draft, form } = entry;
  const { kind, refundFor, toCard } = draft.values;
  const isRefund = kind === "refund";
  const paidFor = isRefund
    ? budget.open.expenses.find(({ id }) => id === refundFor)
    : undefined;
  return (
    <>
      <AmountCard
        draft={draft}
        form={form}
        title={copy.expense.amount}
        onSubmit={entry.save}
      >
        <ChoiceChips
          label={text.kind}
          hint={text.hints[kind]}
          columns={2}
          choices={KINDS.map((value) => ({
            value,
            title: copy.receiptKinds[value],
            testID: `received-${value}`,
          }))}
          value={kind}
          onChange={(chosen) => draft.set({ kind: chosen })}
        />
      </AmountCard>
      {isRefund && (
        <TitledCard icon="cash-refund" title={text.forWhat}>
          <RefundChoices entry={entry} />
          {refundFor && canGoToCard(paidFor) && (
            <SwitchRow
              label={text.toCard}
              hint={text.toCardHint}
              value={toCard}
              onChange={(on) => draft.set({ toCard: on })}
              testID="refund-to-card"
            />
          )}
        </TitledCard>
      )}
      <DetailsCard
        draft={draft}
        form={form}
        dateLabel={copy.expense.date}
        range={receiptDateRange(budget.open.period, today, paidFor)}
      />
    </>
  );
}

function RefundChoices({
  entry: { id, draft, form },
}: ReceivedFieldsProps): ReactElement {
  const copy = useCopy();
  const money = useMoney();
  const { budget, today } = useBudget();
  const { refundFor } = draft.values;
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
      onPress={() => draft.set({ refundFor: value })}
      testID={testID}
    >
      <ValueRow
        icon={value === refundFor ? "radiobox-marked" : "radiobox-blank"}
        iconColor={value === refundFor ? palette.green : undefined}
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
