import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { AppText } from "@/components/ui/app-text";
import { Inert } from "@/components/ui/inert";
import { Row } from "@/components/ui/row";
import { Touchable } from "@/components/ui/touchable";
import { palette } from "@/constants/theme";

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;

  testID: string;
}

/** The whole line is the switch, which makes it easy to hit. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  ...rest
}: SwitchRowProps): ReactElement {
  return (
    <View>
      <Touchable
        {...rest}
        role="switch"
        label={label}
        aria-checked={value}
        onPress={() => onChange(!value)}
      >
        <Row>
          <AppText kind="strong" style={styles.label}>
            {label}
          </AppText>
          <View style={styles.thumb}>
            <Inert isInert>
              <Switch
                value={value}
                color={palette.green}
                style={styles.switch}
              />
            </Inert>
          </View>
        </Row>
      </Touchable>
      {hint && <AppText kind="caption">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  thumb: { height: 32, pointerEvents: "none" },
  switch: { marginVertical: "auto" },
});
