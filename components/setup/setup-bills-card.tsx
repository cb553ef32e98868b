import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { ValueRow } from "@/components/ui/value-row";
import { useCopy } from "@/hooks/use-copy";
import type { Draft } from "@/hooks/use-draft";
import { useMoney } from "@/hooks/use-money";
import { nameOf } from "@/lib/format/names";
import type { SetupValues } from "@/lib/input/setup-values";

interface SetupBillsCardProps {
  draft: Draft<SetupValues>;
  onAdd(): void;
}

export function SetupBillsCard({
  draft,
  onAdd,
}: SetupBillsCardProps): ReactElement {
  const copy = useCopy();
  const text = copy.bills;
  const money = useMoney();
  const { bills } = draft.values;
  return (
    <TitledCard icon="pin" title={text.title}>
      {bills.length === 0 && <AppText kind="caption">{text.setupHint}</AppText>}
      {bills.map((bill) => (
        <Row key={bill.id}>
          <View style={styles.bill}>
            <ValueRow
              label={`${copy.dates.short(bill.date)} · ${nameOf(bill, copy)}`}
              value={money.won(bill.amount)}
            />
          </View>
          <IconButton
            icon="close"
            label={text.remove(nameOf(bill, copy))}
            onPress={() =>
              draft.set({ bills: bills.filter((each) => each !== bill) })
            }
            testID="setup-remove-bill"
          />
        </Row>
      ))}
      <Button
        look="outlined"
        icon="plus"
        title={text.addMonthly}
        onPress={onAdd}
        testID="setup-add-bill"
      />
    </TitledCard>
  );
}

const styles = StyleSheet.create({ bill: { flex: 1 } });
