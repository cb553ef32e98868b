import { useState, type ReactElement } from "react";
import { Linking } from "react-native";

import { PickerField } from "@/components/form/picker-field";
import { SwitchRow } from "@/components/form/switch-row";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/notice";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useFailureToast } from "@/hooks/use-explain";
import { useTask } from "@/hooks/use-task";
import { canRemind } from "@/lib/reminders/notifier";
import { switchReminder, useReminderTrouble } from "@/lib/reminders/reminders";
import { actions } from "@/lib/store";
import { isTimeOfDay } from "@/types/values";

export function ReminderCard(): ReactElement {
  const copy = useCopy();
  const text = copy.settings;
  const { reminderEnabled, reminderTime } = useBudget().budget.settings;
  const trouble = useReminderTrouble((state) => state.trouble);
  const { run, isBusy, error } = useTask();
  const toastFailure = useFailureToast();
  const [wanted, setWanted] = useState(false);

  const toggle = (on: boolean) => {
    setWanted(on);
    run(() => switchReminder(on, copy));
  };
  const setTime = (time: string) => {
    if (!isTimeOfDay(time)) return;
    actions.setPreferences({ reminderTime: time }).catch(toastFailure);
  };

  return (
    <TitledCard icon="bell" title={text.reminder}>
      <SwitchRow
        label={text.remindMe}
        hint={canRemind ? text.reminderHint : text.needsPhone}
        value={isBusy ? wanted : reminderEnabled}
        onChange={toggle}
        testID="reminder-switch"
      />
      <ErrorNotice text={error} />
      {canRemind && trouble && (
        <>
          <ErrorNotice
            text={text.reminderTrouble[trouble]}
            testID="reminder-hint"
          />
          <Button
            look="outlined"
            title={text.openSystemSettings}
            onPress={() => void Linking.openSettings()}
          />
        </>
      )}
      {reminderEnabled && (
        <PickerField
          mode="time"
          label={text.reminderTime}
          value={reminderTime}
          onChange={setTime}
          testID="reminder-time"
        />
      )}
    </TitledCard>
  );
}
