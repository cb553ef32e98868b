import { StackActions, useNavigation } from "@react-navigation/native";
import { selectionAsync } from "expo-haptics";
import { type ReactElement, useEffect, useState } from "react";

import { navigate, type ScreenProps } from "@/app/navigation/routes";
import { ExpenseFields, ReceivedFields } from "@/components/entry/entry-fields";
import { EffectLine, useEntryToast } from "@/components/expenses/effect-line";
import { type Choice, ChoiceChips, SwitchRow } from "@/components/form/choices";
import { FormScreen } from "@/components/form/form-screen";
import { UndoCloseButton } from "@/components/periods/undo-close-button";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ButtonRow } from "@/components/ui/row";
import { useBudget, useDeferredBudget, useToday } from "@/hooks/use-budget";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { type Form, type ScreenForm, useScreenForm } from "@/hooks/use-form";
import { isOtherMoney } from "@/hooks/use-payday-form";
import { useRemoval } from "@/hooks/use-removal";
import { isWithin } from "@/lib/engine/basics/dates";
import { ownFields } from "@/lib/engine/bills/bills";
import { paymentsOf, seriesOf } from "@/lib/engine/bills/series";
import { paidBackFor } from "@/lib/engine/entries/costs";
import { matchesIn } from "@/lib/engine/entries/covering";
import { expenseDateRange } from "@/lib/engine/entries/expenses";
import { usualCategory, usualEntries } from "@/lib/engine/entries/habits";
import { mayBeEarlyPay } from "@/lib/engine/entries/matching";
import { halvesRestOfWeek } from "@/lib/engine/limits/entry-effect";
import { undoableClose } from "@/lib/engine/periods/closing";
import {
  datedAfter,
  mustBeBill,
  periodSpan,
} from "@/lib/engine/periods/period";
import { nameOf } from "@/lib/format";
import {
  applyEntry,
  type EntryStart,
  type EntryValues,
  openingEntry,
  readEntry,
  typeOf,
} from "@/lib/input/entry-values";
import { newId } from "@/lib/new-id";
import { actions } from "@/lib/store";
import type { Budget, Expense } from "@/types";

export function EntryScreen({
  route: { params },
}: ScreenProps<"Entry">): ReactElement {
  const copy = useCopy();
  const announce = useEntryToast();
  const { budget, today } = useDeferredBudget();
  const existing = params.expense ?? params.receipt;
  const series = params.expense && seriesOf(budget, params.expense);
  const [id] = useState(() => existing?.id ?? newId());
  // Fixed as the form opens, so that midnight changes nothing unseen.
  const [[openedOn, usual]] = useState(
    () =>
      [
        today,
        { category: usualCategory(budget), method: budget.settings.lastMethod },
      ] as const
  );
  const form = useScreenForm({
    defaults: (edits: Partial<EntryValues>) =>
      openingEntry(params, openedOn, usual, edits.type),
    change: (values, before, at) =>
      applyEntry(id, values, !!existing, before, at),
    guards: ({ amount, memo }) =>
      existing !== undefined || amount !== "" || memo !== "",
    onSaved(saved, values) {
      const { id: periodId } = budget.open.period;
      if (saved.open.period.id !== periodId)
        navigate("Report", { periodId, isFresh: true });
      else announce(readEntry(id, values, today), budget, saved, !!existing);
      selectionAsync().catch(() => undefined);
    },
  });
  const { after } = form;
  const undoable = undoableClose(budget);
  const type = typeOf(form.values, today);
  useEffect(() => actions.showToast(undefined), []);

  async function askHowFar(bill: Expense) {
    const hasLater =
      paymentsOf(budget, bill).at(-1)?.id !== bill.id || series !== undefined;
    const moved = form.afterWith({ andLater: true });
    if (
      !moved ||
      !hasLater ||
      !(form.isEdited || ownFields(budget, bill).length > 0)
    )
      return {};
    const dates = (of: Budget) =>
      paymentsOf(of, bill)
        .slice(0, 4)
        .map(({ date }) => copy.dates.short(date))
        .join(", ");
    const body =
      after && dates(moved) !== dates(after)
        ? copy.bills.nextDates(dates(after), dates(moved))
        : undefined;
    const answer = await actions.ask({
      title: copy.bills.editWhich,
      body,
      yes: copy.bills.onlyThis,
      other: copy.bills.thisAndLater,
    });
    return answer && { andLater: answer === "other" };
  }
  async function lastQuestion() {
    const entry = readEntry(id, form.values, today);
    if (
      params.expense?.seriesId &&
      type === "bill" &&
      form.values.repeat === "once"
    )
      return askHowFar(params.expense);
    const isNewIncome =
      !existing &&
      !params.isNotPay &&
      entry.type === "received" &&
      entry.kind === "income";
    if (!isNewIncome || !mayBeEarlyPay(budget.open.period, entry)) return {};
    const pay = { amount: String(entry.amount), date: entry.date };
    return (await isOtherMoney(copy, form, pay)) ? {} : undefined;
  }
  const save = () => form.save(lastQuestion);
  const match = matchesIn(budget.open)
    .filter(({ date }) => date === form.values.date)
    .at(-1);

  return (
    <FormScreen
      form={form}
      onSave={save}
      testID="expense-save"
      note={after && <EffectLine before={budget} after={after} id={id} />}
      buttons={
        after &&
        type === "spent" &&
        halvesRestOfWeek(budget, after, today) && (
          <Button
            look="outlined"
            grows
            title={copy.expense.spread}
            onPress={() =>
              form.set({ ...form.values, type: "bill", repeat: "once" })
            }
            testID="expense-spread"
          />
        )
      }
    >
      {!params.receipt && (
        <TypeChips form={form} canReceive={!params.expense} />
      )}
      {params.expense && <SeriesCard bill={params.expense} />}
      {type === "received" ? (
        <ReceivedFields form={form} onSubmit={save} id={id} isNew={!existing} />
      ) : (
        <ExpenseFields
          form={form}
          onSubmit={save}
          isBill={type === "bill"}
          canRepeat={!series}
          usual={!existing && type === "spent" && <UsualEntries form={form} />}
          range={{
            ...expenseDateRange(budget.open.period, today),
            first: (undoable ?? budget.open).period.startDate,
          }}
        />
      )}
      {match && (!existing || existing.heldBy) && (
        <SwitchRow
          label={copy.match.holdsIt}
          value={form.values.heldBy !== undefined}
          onChange={(on) => form.set({ heldBy: on ? match.id : undefined })}
          testID="expense-in-match"
        />
      )}
      {undoable &&
        isWithin(form.values.date, periodSpan(undoable.period)) &&
        form.errorFor("date") && (
          <UndoCloseButton
            stays
            hint={copy.period.inClosedPeriod}
            testID="entry-undo-close"
          />
        )}
      <RecordActions form={form} start={params} />
    </FormScreen>
  );
}

interface TypeChipsProps {
  form: Form<EntryValues>;
  /** An expense that is being edited cannot become money received. */
  canReceive: boolean;
}

function TypeChips({ form, canReceive }: TypeChipsProps): ReactElement {
  const text = useCopy().expense;
  const today = useToday();
  const isAhead = mustBeBill(form.values.date, today);
  const type = typeOf(form.values, today);
  const choices: Choice<EntryValues["type"]>[] = [
    {
      value: "spent",
      title: text.types.spent,
      icon: "arrow-up",
      disabled: isAhead,
      testID: "entry-spent",
    },
    {
      value: "bill",
      title: text.types.bill,
      icon: "pin",
      testID: "entry-bill",
    },
    {
      value: "received",
      title: text.types.received,
      icon: "arrow-down",
      testID: "entry-received",
    },
  ];

  return (
    <ChoiceChips
      label={text.type}
      hidesLabel
      hint={isAhead && type === "bill" ? text.billAhead : undefined}
      columns={3}
      choices={canReceive ? choices : choices.slice(0, -1)}
      value={type}
      onChange={(chosen) => form.set({ type: chosen })}
    />
  );
}

interface RecordActionsProps {
  form: ScreenForm<EntryValues>;
  start: EntryStart;
}

/** What else can be done with the record that is being edited. */
function RecordActions({
  form,
  start: { expense, receipt },
}: RecordActionsProps): ReactElement | null {
  const copy = useCopy();
  const money = useMoney();
  const navigation = useNavigation();
  const removal = useRemoval();
  const { budget, today } = useBudget();
  const series = expense && seriesOf(budget, expense);
  const record = expense ?? receipt;
  if (!record) return null;

  const removing = (remove: () => Promise<boolean>) => () =>
    form.run(async () => {
      if (await remove()) form.leave();
    });
  const paidBack = paidBackFor(budget.open.receipts).get(record.id);
  const getMoneyBack = () =>
    navigation.dispatch(
      StackActions.replace("Entry", { type: "received", refundFor: record.id })
    );

  return (
    <>
      {paidBack && (
        <Notice
          text={copy.received.paidBackSoFar(money.won(paidBack))}
          testID="expense-paid-back"
        />
      )}
      {expense && expense.date <= today && paidBack !== expense.amount && (
        <Button
          look="outlined"
          icon="cash-refund"
          title={copy.receiptKinds.refund}
          onPress={getMoneyBack}
          testID="expense-refund"
        />
      )}
      {expense &&
        series &&
        datedAfter(today, paymentsOf(budget, expense)).length > 0 && (
          <Button
            look="outlined"
            icon="repeat-off"
            title={copy.bills.stop}
            onPress={removing(() => removal.stop(expense))}
            testID="bill-stop"
          />
        )}
      <Button
        look="outlined"
        accent="error"
        icon="delete"
        title={copy.expense.delete}
        onPress={removing(() =>
          expense && paymentsOf(budget, expense).length > 1
            ? removal.deleteOccurrence(expense)
            : removal.deleteOne(record)
        )}
        testID="expense-delete"
      />
    </>
  );
}

/** Chooses among a series' next payments, and says what instalments come to. */
function SeriesCard({ bill }: { bill: Expense }): ReactElement | null {
  const copy = useCopy();
  const money = useMoney();
  const navigation = useNavigation();
  const { budget, today } = useDeferredBudget();
  const total = seriesOf(budget, bill)?.amount;
  const payments = paymentsOf(budget, bill);
  const offered = [
    ...payments.filter(({ date }) => date <= today).slice(-1),
    ...datedAfter(today, payments).slice(0, 3),
  ];
  if (payments.length === 0) return null;
  return (
    <ChoiceChips
      label={copy.bills.whichPayment}
      columns={4}
      value={bill.id}
      hint={
        bill.instalments && total
          ? copy.bills.partOf(
              bill.occurrence ?? 1,
              bill.instalments,
              money.won(total)
            )
          : undefined
      }
      choices={offered.map(({ id, date }) => ({
        value: id,
        title:
          bill.everyMonths === 12
            ? copy.dates.full(date)
            : copy.dates.short(date),
        testID: `payment-${date}`,
      }))}
      onChange={(id) =>
        navigation.dispatch(
          StackActions.replace("Entry", {
            expense: payments.find((each) => each.id === id),
          })
        )
      }
    />
  );
}

function UsualEntries({
  form,
}: {
  form: Form<EntryValues>;
}): ReactElement | null {
  const copy = useCopy();
  const money = useMoney();
  const { budget, today } = useDeferredBudget();
  const entries = usualEntries(budget, today);
  if (entries.length === 0) return null;
  return (
    <ButtonRow>
      {entries.map(({ count, amount, memo = "", ...choices }, index) => (
        <Button
          key={index}
          look="outlined"
          accent="onSurface"
          title={`${nameOf({ memo, ...choices }, copy)} ${money.digits(amount)}`}
          onPress={() => form.set({ ...choices, memo, amount: String(amount) })}
          testID="usual-entry"
        />
      ))}
    </ButtonRow>
  );
}
