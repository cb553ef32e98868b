import { useEffect } from "react";

import { navigate, navigationRef } from "@/app/navigation/routes";
import { screens } from "@/app/navigation/screens";
import { useCopy } from "@/hooks/use-copy";
import { loadDrawings } from "@/hooks/use-drawings";
import { clearCachedFiles } from "@/lib/backup/files";
import { askToKeepData, keepOffline } from "@/lib/install";
import { canRemind, onReminderTap } from "@/lib/reminders/notifier";
import { followReminders } from "@/lib/reminders/reminders";
import { actions, useAppStore } from "@/lib/store";

/** What the app does unseen, once its first screen has been drawn. */
export function BackgroundWork(): null {
  const { notification } = useCopy().settings;
  const generation = useAppStore((state) => state.generation);
  const isReadable = useAppStore((state) => !state.fault);
  const hasBudget = useAppStore((state) => Boolean(state.budget));

  useEffect(
    () => (canRemind ? followReminders(notification) : undefined),
    [notification]
  );

  useEffect(() => {
    if (!hasBudget || !isReadable) return undefined;
    void askToKeepData();
    return onReminderTap(() => {
      // A form that is open may hold input, and stays as it is.
      if (navigationRef.getCurrentRoute()?.name === "Entry") return;
      actions.showSheet(undefined);
      navigate("Entry", {});
    });
  }, [hasBudget, isReadable]);

  useEffect(() => {
    if (!isReadable) return;
    clearCachedFiles();
    useAppStore
      .getState()
      .store.tidy()
      .catch(() => undefined);
  }, [generation, isReadable]);

  useEffect(() => {
    void loadDrawings();
    keepOffline();
    // The screen that is opened most is ready before its first tap.
    screens.Entry();
  }, []);

  return null;
}
