import type { ReactElement } from "react";

import { FormScreen } from "@/components/form/form-screen";
import { Stepper } from "@/components/form/stepper";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { LAST_DAY_OF_MONTH } from "@/constants/bounds";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useScreenForm } from "@/hooks/use-form";
import {
  cardDatesOf,
  COMMON_CARD_DATES,
  setCardDates,
  statementDates,
} from "@/lib/engine/summaries/statements";
import { actions } from "@/lib/store";

export function CardDatesScreen(): ReactElement {
  const copy = useCopy();
  const text = copy.card;
  const { budget, today } = useBudget();
  const current = cardDatesOf(budget.settings);
  const form = useScreenForm({
    defaults: current ?? COMMON_CARD_DATES,
    change: (dates, before) => setCardDates(before, dates),
  });
  const example = form.after && statementDates(form.values, today).at(-1);
  const forget = () =>
    actions
      .commit((before) => setCardDates(before, undefined))
      .then(form.leave);
  return (
    <FormScreen
      form={form}
      testID="card-save"
      note={
        example && (
          <Notice
            text={text.example(
              copy.dates.range(example),
              copy.dates.short(example.due)
            )}
            testID="card-example"
          />
        )
      }
    >
      <TitledCard icon="credit-card-clock-outline" title={copy.methods.credit}>
        {(["closingDay", "paymentDay"] as const).map((name) => (
          <Stepper
            key={name}
            label={text[name]}
            {...form.field(name)}
            min={1}
            max={LAST_DAY_OF_MONTH}
            testID={`card-${name}`}
          />
        ))}
        <AppText kind="caption">{text.hint}</AppText>
      </TitledCard>
      {current && (
        <Button
          look="outlined"
          title={text.forget}
          onPress={() => form.run(forget)}
          testID="card-forget"
        />
      )}
    </FormScreen>
  );
}
