import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { palette } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { billsOverview } from "@/lib/engine/bills/overview";
import { DAYS_OF_NOTICE } from "@/lib/engine/bills/place-bills";
import { nameOf } from "@/lib/format/names";

interface BillsRowProps {
  isBare?: boolean;
}

export function BillsRow({ isBare }: BillsRowProps): ReactElement {
  const copy = useCopy();
  const text = copy.bills;
  const money = useMoney();
  const navigation = useNavigation();
  const { budget, today } = useBudget();
  const { next, paid, waitingSoon } = billsOverview(budget, today);
  const nothingNext = paid.length > 0 ? text.allPaid : text.addHint;
  const lines = [
    next
      ? text.next(
          nameOf(next, copy),
          money.won(next.amount),
          copy.dates.short(next.date)
        )
      : nothingNext,
    waitingSoon > 0 && text.waitingSoon(money.won(waitingSoon), DAYS_OF_NOTICE),
  ];
  return (
    <ListRow
      icon="pin"
      color={palette.blue}
      title={text.title}
      detail={lines.filter(Boolean).join("\n")}
      isBare={isBare}
      onPress={() => navigation.navigate("Bills")}
      testID="open-bills"
    />
  );
}
