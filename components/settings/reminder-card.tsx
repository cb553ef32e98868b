import { useState, type ReactElement } from "react";
import { Linking } from "react-native";

import { PickerField } from "@/components/form/picker-field";
import { SwitchRow } from "@/components/form/switch-row";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { copy } from "@/constants/copy";
import { useBudget } from "@/hooks/use-budget";
import { toastFailure, useSubmit } from "@/hooks/use-submit";
import { isTimeOfDay } from "@/lib/engine/basics/days";
import { canRemind } from "@/lib/reminders/notifier";
import { actions, useAppStore } from "@/lib/store";

const text = copy.settings;

export function ReminderCard(): ReactElement {
  const { reminderEnabled, reminderTime } = useBudget().budget.settings;
  const trouble = useAppStore((state) => state.reminderTrouble);
  const { submit, isBusy, formError } = useSubmit();
  const [wanted, setWanted] = useState(false);

  const toggle = (on: boolean) => {
    setWanted(on);
    submit(() => actions.switchReminder(on));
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
      <Notice tone="error" text={formError} />
      {canRemind && trouble && (
        <>
          <Notice
            tone="error"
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
