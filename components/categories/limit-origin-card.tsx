import type { ReactElement } from "react";

import { TitledCard } from "@/components/ui/card";
import { ValueRow } from "@/components/ui/value-row";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { Standing } from "@/lib/engine/categories/standings";
import { spendable } from "@/lib/engine/periods/period";
import type { Period } from "@/types";

interface LimitOriginCardProps {
  standing: Standing;
  period: Period;
}

export function LimitOriginCard({
  standing,
  period,
}: LimitOriginCardProps): ReactElement {
  const copy = useCopy();
  const text = copy.category;
  const money = useMoney();
  return (
    <TitledCard icon="calculator-variant" title={text.howTitle}>
      <ValueRow
        label={text.share(standing.percent, money.won(spendable(period)))}
        value={money.won(standing.allotted)}
      />
      <ValueRow label={text.movedIn} value={money.signed(standing.movedIn)} />
      <ValueRow label={text.movedOut} value={money.won(-standing.movedOut)} />
      <ValueRow isTotal label={copy.limit} value={money.won(standing.limit)} />
    </TitledCard>
  );
}
