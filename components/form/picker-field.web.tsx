import type { CSSProperties, ReactElement } from "react";

import { palette, space } from "@/constants/theme";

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
        style={{ ...inputBox(field.error !== undefined), ...input }}
      />
    </FieldFrame>
  );
}

const input: CSSProperties = {
  boxSizing: "border-box",
  width: "100%",
  borderStyle: "solid",
  paddingInline: space.md,
  color: palette.text,
  fontFamily: "Roboto, system-ui, sans-serif",
  fontSize: 16,
};
