import type { ReactElement } from "react";

import { navigate } from "@/app/navigation/routes";
import { ListRow } from "@/components/ui/lists";
import { ValueRow } from "@/components/ui/row";
import type { Copy } from "@/constants/copy";
import { categoryIcons, type IconName } from "@/constants/theme";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { useRemoval } from "@/hooks/use-removal";
import { useFailureToast } from "@/hooks/use-task";
import type { ExpenseInput } from "@/lib/engine/entries/expenses";
import type { Entry } from "@/lib/engine/entries/lists";
import { nameOf } from "@/lib/format";
import { useAppStore } from "@/lib/store";
import type { Receipt } from "@/types";

const RECEIPT_ICONS: Record<Receipt["kind"], IconName> = {
  income: "arrow-down",
  refund: "cash-refund",
  correction: "bank",
};

/** What a row says under its name, but for amounts. */
export function detailsOf(
  entry: Entry,
  copy: Copy,
  isStopped = false
): (string | false | undefined)[] {
  const { memo } = entry.record;
  if (entry.type === "receipt") {
    const { record, paidFor } = entry;
    return [
      memo && copy.receiptKinds[record.kind],
      paidFor
        ? copy.received.forExpense(nameOf(paidFor, copy))
        : copy.received.origins[record.kind],
      record.kind === "refund" && record.toCard && copy.received.toCardShort,
    ];
  }
  const {
    category,
    method,
    fixed,
    isCardBill,
    seriesId,
    occurrence = 1,
    instalments,
    everyMonths = 1,
  } = entry.record;
  const series = isStopped
    ? copy.bills.hasStopped
    : copy.bills.every[everyMonths];
  const repeats = instalments
    ? copy.bills.instalment(occurrence, instalments)
    : series;
  return [
    memo && copy.categories[category],
    !isCardBill && copy.methods[method],
    fixed && (seriesId ? repeats : copy.bills.oneOff),
  ];
}

interface EntryRowProps {
  entry: Entry;
  /** Inside a card, a row has no frame of its own. */
  isBare?: boolean;
  /** One more thing to say of it. */
  note?: string;
  showsDate?: boolean;
  testID?: string;
}

/** Opens Edit, unless its period is closed. A correction can only be deleted. */
export function EntryRow({
  entry,
  isBare,
  note,
  showsDate,
  testID = "expense-row",
}: EntryRowProps): ReactElement {
  const copy = useCopy();
  const money = useMoney();
  const { deleteOne } = useRemoval();
  const toastFailure = useFailureToast();
  const { type, record, isClosed } = entry;
  const isStopped = useAppStore(
    ({ budget }) =>
      type === "expense" &&
      !isClosed &&
      !budget?.billSeries.some(({ id }) => id === record.seriesId)
  );
  const detail = [
    showsDate && copy.dates.withWeekday(record.date),
    ...detailsOf(entry, copy, isStopped),
    type === "expense" &&
      entry.cost !== record.amount &&
      copy.received.price(money.won(record.amount)),
    note,
    isClosed && copy.expense.closed,
  ];
  function open() {
    if (type === "expense") navigate("Entry", { expense: record });
    else if (record.kind === "correction")
      deleteOne(record).catch(toastFailure);
    else navigate("Entry", { receipt: record });
  }
  const row = {
    title: nameOf(record, copy),
    detail: detail.filter(Boolean).join(" · "),
    isBare,
    onPress: isClosed ? undefined : open,
  };
  if (type === "expense")
    return (
      <ListRow
        {...row}
        icon={categoryIcons[record.category]}
        color={record.category}
        amount={money.won(entry.cost)}
        testID={testID}
      />
    );
  const color = record.amount > 0 ? "primary" : undefined;
  return (
    <ListRow
      {...row}
      icon={RECEIPT_ICONS[record.kind]}
      color={color ?? "onSurfaceVariant"}
      amount={money.signed(record.amount)}
      amountColor={color}
      testID="receipt-row"
    />
  );
}

interface EntryLineProps {
  record: ExpenseInput | Receipt;
}

/** A record as one line of a sum: its day, its name and its amount. */
export function EntryLine({ record }: EntryLineProps): ReactElement {
  const copy = useCopy();
  const money = useMoney();
  return (
    <ValueRow
      label={[
        copy.dates.short(record.date),
        nameOf(record, copy),
        !("kind" in record) &&
          record.instalments &&
          copy.bills.instalment(record.occurrence ?? 1, record.instalments),
      ]
        .filter(Boolean)
        .join(" · ")}
      value={
        "kind" in record
          ? money.signed(record.amount)
          : money.won(record.amount)
      }
    />
  );
}
