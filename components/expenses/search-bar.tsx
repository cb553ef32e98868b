import type { ReactElement } from "react";
import { StyleSheet, TextInput } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { bareInput, palette, space, TOUCH_SIZE } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";

interface SearchBarProps {
  value: string;
  onChange(value: string): void;
  onFocus(): void;
}

export function SearchBar({
  value,
  onChange,
  onFocus,
}: SearchBarProps): ReactElement {
  const text = useCopy().expense;
  return (
    <Row style={styles.bar}>
      <Icon name="magnify" color={palette.muted} />
      <TextInput
        role="searchbox"
        aria-label={text.search}
        placeholder={text.search}
        placeholderTextColor={palette.muted}
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance="dark"
        returnKeyType="search"
        selectionColor={palette.green}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        style={styles.input}
        testID="expense-search"
      />
      {value !== "" && (
        <IconButton
          icon="close"
          label={text.clearSearch}
          onPress={() => onChange("")}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    margin: space.lg,
    marginBottom: 0,
    paddingLeft: space.lg,
    borderRadius: TOUCH_SIZE / 2,
    backgroundColor: palette.raised,
  },
  input: { ...bareInput, flex: 1 },
});
