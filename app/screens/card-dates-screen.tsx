import type { ReactElement } from "react";

import { FormFooter } from "@/components/form/form-footer";
import { Stepper } from "@/components/form/stepper";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { CardStack } from "@/components/ui/card-stack";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { LAST_DAY_OF_MONTH } from "@/constants/bounds";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useDraft } from "@/hooks/use-draft";
import { useForm } from "@/hooks/use-form";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { attempt } from "@/lib/engine/basics/refusal";
import {
  cardDatesOf,
  COMMON_CARD_DATES,
  setCardDates,
  statementDates,
  type CardDates,
} from "@/lib/engine/summaries/statements";
import { actions } from "@/lib/store";

export function CardDatesScreen(): ReactElement {
  const copy = useCopy();
  const text = copy.card;
  const { budget, today } = useBudget();
  const current = cardDatesOf(budget.settings);
  const draft = useDraft(current ?? COMMON_CARD_DATES);
  const previewed = attempt(() => {
    setCardDates(budget, draft.values);
    return statementDates(draft.values, today).at(-1);
  });
  const form = useForm(previewed.refusal);
  const leave = useLeaveGuard(draft.isEdited);
  const example = previewed.value;

  const store = (dates?: CardDates) => async () => {
    await actions.setCardDates(dates);
    leave();
  };
  return (
    <Screen
      footer={
        <FormFooter
          error={form.error}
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
          <Button
            grows
            title={copy.save}
            isBusy={form.isBusy}
            onPress={() => form.submit(store(draft.values))}
            testID="card-save"
          />
        </FormFooter>
      }
    >
      <CardStack>
        <TitledCard
          icon="credit-card-clock-outline"
          title={copy.methods.credit}
        >
          {(["closingDay", "paymentDay"] as const).map((name) => (
            <Stepper
              key={name}
              label={text[name]}
              value={draft.values[name]}
              min={1}
              max={LAST_DAY_OF_MONTH}
              onChange={(day) => draft.set({ [name]: day })}
              error={form.errorFor(name)}
              testID={`card-${name}`}
            />
          ))}
          <AppText kind="caption">{text.hint}</AppText>
        </TitledCard>
        {current && (
          <Button
            look="outlined"
            title={text.forget}
            onPress={() => form.run(store())}
            testID="card-forget"
          />
        )}
      </CardStack>
    </Screen>
  );
}
