import type { ReactElement } from "react";

import { ValueRow } from "@/components/ui/value-row";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { nameOf } from "@/lib/format/names";
import type { Expense, Receipt } from "@/types";

interface EntryLineProps {
  record: Expense | Receipt;
}

/** A record as one line of a sum: its day, its name and its amount. */
export function EntryLine({ record }: EntryLineProps): ReactElement {
  const copy = useCopy();
  const money = useMoney();
  return (
    <ValueRow
      label={`${copy.dates.short(record.date)} · ${nameOf(record, copy)}`}
      value={
        "kind" in record
          ? money.signed(record.amount)
          : money.won(record.amount)
      }
    />
  );
}
