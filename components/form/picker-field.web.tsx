import type { CSSProperties, ReactElement } from "react";

import { space } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";

import { FieldFrame, inputBox } from "./field-frame";
import type { PickerFieldProps } from "./picker-field";

/** The value can be empty or out of range here, so forms check it again. */
export function PickerField({
  mode,
  value,
  range,
  onChange,
  testID,
  ...field
}: PickerFieldProps): ReactElement {
  const colors = useColors();
  return (
    <FieldFrame {...field}>
      <input
        type={mode}
        aria-label={field.label}
        value={value}
        min={range?.first}
        max={range?.last}
        onChange={(event) => onChange(event.target.value)}
        data-testid={testID}
        style={{
          ...inputBox(colors, field.error !== undefined),
          ...input,
          color: colors.onSurface,
        }}
      />
    </FieldFrame>
  );
}

const input: CSSProperties = {
  boxSizing: "border-box",
  width: "100%",
  borderStyle: "solid",
  paddingInline: space.md,
  fontFamily: "Roboto, system-ui, sans-serif",
  fontSize: 16,
};
