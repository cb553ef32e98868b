import type { ReactElement } from "react";

import { ChoiceChips } from "@/components/form/choice-chips";
import { Stepper } from "@/components/form/stepper";
import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { MAX_MEALS_OUT, MAX_MEETUPS } from "@/constants/bounds";
import {
  CULTURE_ANSWERS,
  SHOPPING_ANSWERS,
  TRANSPORT_ANSWERS,
} from "@/constants/categories";
import { useCopy } from "@/hooks/use-copy";
import type { Answers } from "@/lib/engine/categories/coach";

import type { StepProps } from "./amount-steps";

export function QuestionsStep({
  setup: { draft, form },
}: StepProps): ReactElement {
  const text = useCopy().setup;
  const { answers } = draft.values;
  const answer = (name: keyof Answers, value: string | number) =>
    draft.set({ answers: { ...answers, [name]: value } });

  const count = (name: "mealsOut" | "meetups", max: number) => (
    <Stepper
      label={text[name]}
      value={answers[name]}
      max={max}
      onChange={(value) => answer(name, value)}
      error={form.errorFor(name)}
      testID={`coach-${name}`}
    />
  );
  const choice = <Name extends "transport" | "shopping" | "culture">(
    name: Name,
    options: readonly Answers[Name][]
  ) => (
    <ChoiceChips
      label={text[name]}
      columns={3}
      value={answers[name]}
      onChange={(value) => answer(name, value)}
      choices={options.map((value) => ({
        value,
        title: text.answers[value],
        testID: `coach-${name}-${value}`,
      }))}
    />
  );

  return (
    <TitledCard icon="chat-question" title={text.questionsTitle}>
      <AppText kind="caption">{text.questionsHint}</AppText>
      {count("mealsOut", MAX_MEALS_OUT)}
      {choice("transport", TRANSPORT_ANSWERS)}
      {count("meetups", MAX_MEETUPS)}
      {choice("shopping", SHOPPING_ANSWERS)}
      {choice("culture", CULTURE_ANSWERS)}
    </TitledCard>
  );
}
