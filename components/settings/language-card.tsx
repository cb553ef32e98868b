import type { ReactElement } from "react";

import { ChoiceChips } from "@/components/form/choice-chips";
import { TitledCard } from "@/components/ui/card";
import { LANGUAGES } from "@/constants/categories";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useFailureToast } from "@/hooks/use-explain";
import { actions } from "@/lib/store";

export function LanguageCard(): ReactElement {
  const text = useCopy().settings;
  const toastFailure = useFailureToast();
  const { language } = useBudget().budget.settings;
  return (
    <TitledCard icon="translate" title={text.language}>
      <ChoiceChips
        label={text.language}
        hidesLabel
        columns={3}
        value={language}
        onChange={(chosen) =>
          void actions.setPreferences({ language: chosen }).catch(toastFailure)
        }
        choices={[undefined, ...LANGUAGES].map((value) => ({
          value,
          title: text.languages[value ?? "phone"],
          testID: `language-${value ?? "phone"}`,
        }))}
      />
    </TitledCard>
  );
}
