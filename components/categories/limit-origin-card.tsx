import type { ReactElement } from "react";

import { TitledCard } from "@/components/ui/card";
import { ValueRow } from "@/components/ui/value-row";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { Standing } from "@/lib/engine/categories/standings";

interface LimitOriginCardProps {
  standing: Standing;
}

export function LimitOriginCard({
  standing,
}: LimitOriginCardProps): ReactElement {
  const copy = useCopy();
  const text = copy.category;
  const money = useMoney();
  const { percent, shared, allotted, bills, movedIn, movedOut, limit } =
    standing;
  return (
    <TitledCard icon="calculator-variant" title={text.howTitle}>
      <ValueRow
        label={text.share(percent, money.won(shared))}
        value={money.won(allotted)}
      />
      {bills > 0 && (
        <ValueRow
          label={text.ownBills}
          value={money.signed(bills)}
          testID="detail-bills"
        />
      )}
      {movedIn > 0 && (
        <ValueRow label={text.movedIn} value={money.signed(movedIn)} />
      )}
      {movedOut > 0 && (
        <ValueRow label={text.movedOut} value={money.won(-movedOut)} />
      )}
      <ValueRow isTotal label={copy.limit} value={money.won(limit)} />
    </TitledCard>
  );
}
