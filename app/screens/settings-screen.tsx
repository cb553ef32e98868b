import { type ReactElement, useState } from "react";
import { Linking } from "react-native";

import { navigate } from "@/app/navigation/routes";
import { ChoiceChips, SwitchRow } from "@/components/form/choices";
import { PickerField } from "@/components/form/picker-field";
import { UndoCloseButton } from "@/components/periods/undo-close-button";
import {
  DeleteAllButton,
  ExportButton,
  ImportButton,
} from "@/components/settings/data-buttons";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { ErrorNotice, Notice } from "@/components/ui/notice";
import { AmountRow, ValueRow } from "@/components/ui/row";
import { CardStack, Screen } from "@/components/ui/screen";
import { LANGUAGES, THEMES } from "@/constants/categories";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useFailureToast, useTask } from "@/hooks/use-task";
import { useInstall } from "@/lib/install";
import { canRemind } from "@/lib/reminders/notifier";
import { switchReminder, useReminderTrouble } from "@/lib/reminders/reminders";
import { actions } from "@/lib/store";
import type { Settings } from "@/types";
import { isTimeOfDay } from "@/types/fields";

export function AppSettingsScreen(): ReactElement {
  const copy = useCopy();
  const text = copy.settings;
  const { isDataSafe } = useInstall();
  return (
    <Screen>
      <CardStack>
        <PlanCard />
        <ReminderCard />
        <LookCard />
        <TitledCard icon="content-save" title={copy.backup.title}>
          <AppText color="onSurfaceVariant">{copy.backup.about}</AppText>
          <ExportButton />
          <ImportButton />
          <ExportButton kind="csv" />
        </TitledCard>
        <TitledCard icon="shield-lock" title={text.privacy}>
          <AppText color="onSurfaceVariant">{text.privacyBody}</AppText>
          {isDataSafe !== undefined && (
            <Notice
              icon={isDataSafe ? "check" : undefined}
              text={isDataSafe ? text.dataSafe : text.dataAtRisk}
              testID="data-safety"
            />
          )}
          <DeleteAllButton title={text.deleteAll} />
        </TitledCard>
      </CardStack>
    </Screen>
  );
}

function PlanCard(): ReactElement {
  const copy = useCopy();
  const text = copy.settings;
  const { open } = useBudget().budget;
  const { rhythm, payday, usualPayDate } = open.period.schedule;
  return (
    <TitledCard icon="tune" title={text.plan}>
      <ValueRow
        label={copy.schedule.title}
        value={copy.schedule.usual[rhythm](
          payday,
          copy.dates.weekday(usualPayDate)
        )}
        testID="plan-schedule"
      />
      <ValueRow
        label={copy.nextIncomeDate}
        value={copy.dates.withWeekday(open.period.nextIncomeDate)}
      />
      <AmountRow label={copy.savingsGoal} amount={open.period.savingsGoal} />

      <Button
        icon="pencil"
        title={text.changePlan}
        onPress={() => navigate("Plan")}
        testID="open-plan"
      />
      <Button
        look="outlined"
        icon="chat-question"
        title={text.replayCoach}
        onPress={() => navigate("Coach")}
        testID="replay-coach"
      />

      <UndoCloseButton
        hint={copy.period.mistypedPay}
        testID="settings-undo-close"
      />
    </TitledCard>
  );
}

function LookCard(): ReactElement {
  const text = useCopy().settings;
  const toastFailure = useFailureToast();
  const { language, theme = "dark" } = useBudget().budget.settings;
  const choose = (chosen: Pick<Settings, "language" | "theme">) =>
    void actions.setPreferences(chosen).catch(toastFailure);
  return (
    <TitledCard icon="palette" title={text.look}>
      <ChoiceChips
        label={text.language}
        columns={3}
        value={language}
        onChange={(chosen) => choose({ language: chosen })}
        choices={[...LANGUAGES, undefined].map((value) => ({
          value,
          title: text.languages[value ?? "phone"],
          testID: `language-${value ?? "phone"}`,
        }))}
      />
      <ChoiceChips
        label={text.theme}
        columns={3}
        value={theme}
        onChange={(chosen) => choose({ theme: chosen })}
        choices={THEMES.map((value) => ({
          value,
          title: text.themes[value],
          testID: `theme-${value}`,
        }))}
      />
    </TitledCard>
  );
}

function ReminderCard(): ReactElement {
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
