import type { ReactElement } from "react";

import { AppText, Icon } from "@/components/ui/app-text";
import { Notice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { useToday } from "@/hooks/use-budget";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { unmetBill } from "@/lib/engine/limits/kept";
import { nameOf } from "@/lib/format";
import type { Budget, Period } from "@/types";

interface KeptLineProps {
  period: Period;
  /** Where it is less than K. */
  amount?: number;
  testID: string;
}

/** "₩200,000 kept for Rent, 1 Feb". Nothing is drawn for those who keep nothing. */
export function KeptLine({
  period: { kept, keptFor },
  amount = kept,
  testID,
}: KeptLineProps): ReactElement | null {
  const copy = useCopy();
  const money = useMoney();
  if (!keptFor || !amount) return null;
  return (
    <Row testID={`${testID}-line`}>
      <Icon name="lock-clock" color="secondary" size={18} />
      <AppText color="onSurfaceVariant">
        <AppText kind="strong" testID={testID}>
          {money.won(amount)}
        </AppText>
        {` ${copy.kept.forBill(nameOf(keptFor, copy), copy.dates.short(keptFor.date), keptFor.others)}`}
      </AppText>
    </Row>
  );
}

/** Names the first bill that cannot be paid, if there is one. */
export function UnmetBillNotice({ budget }: { budget: Budget }): ReactElement {
  const copy = useCopy();
  const money = useMoney();
  const unmet = unmetBill(budget, useToday());
  const words = unmet?.isPayLate ? copy.kept.unmetWhileLate : copy.kept.unmet;
  return (
    <Notice
      tone="warning"
      text={
        unmet &&
        words(
          nameOf(unmet.bill, copy),
          copy.dates.short(unmet.bill.date),
          money.won(unmet.by)
        )
      }
      testID="bill-unmet"
    />
  );
}
