import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { periodSpan } from "@/lib/engine/periods/period";
import { isGoalMet } from "@/lib/engine/periods/report";
import type { PeriodDigest } from "@/types";

interface ClosedPeriodRowProps {
  digest: PeriodDigest;
  isBare?: boolean;
}

/** Opens the period's report. */
export function ClosedPeriodRow({
  digest: { period, savedVsPlan },
  isBare,
}: ClosedPeriodRowProps): ReactElement {
  const copy = useCopy();
  const navigation = useNavigation();
  const margin = useMoney().won(Math.abs(savedVsPlan));
  const isMet = isGoalMet(savedVsPlan);
  return (
    <ListRow
      icon={isMet ? "check" : "alert-circle-outline"}
      color={isMet ? palette.green : palette.red}
      title={copy.dates.range(periodSpan(period))}
      detail={isMet ? copy.period.metBy(margin) : copy.period.missedBy(margin)}
      isBare={isBare}
      onPress={() => navigation.navigate("Report", { periodId: period.id })}
      testID={isBare ? "month-period" : "history-row"}
    />
  );
}
