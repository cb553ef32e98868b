import type { ReactElement } from "react";

import { UndoCloseButton } from "@/components/periods/undo-close-button";
import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { palette } from "@/constants/theme";
import { useToday } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useAppStore } from "@/lib/store";

/** Shown while the phone's date is before the open period's start. */
export function ClockCard(): ReactElement | null {
  const { dates, today: text } = useCopy();
  const clockDay = useAppStore((state) => state.clockDay);
  const today = useToday();
  if (clockDay === today) return null;
  return (
    <TitledCard
      icon="clock-alert"
      title={text.clockTitle}
      accent={palette.orange}
      testID="clock-notice"
    >
      <AppText>
        {text.clockBody(dates.full(clockDay), dates.full(today))}
      </AppText>
      <UndoCloseButton />
    </TitledCard>
  );
}
