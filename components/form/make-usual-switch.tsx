import type { ReactElement } from "react";

import { useCopy } from "@/hooks/use-copy";

import { SwitchRow } from "./switch-row";

interface MakeUsualSwitchProps {
  value: boolean;
  onChange(value: boolean): void;
  testID: string;
}

export function MakeUsualSwitch(row: MakeUsualSwitchProps): ReactElement {
  const text = useCopy().schedule;
  return (
    <SwitchRow
      {...row}
      label={text.makeUsual}
      hint={row.value ? undefined : text.oneOff}
    />
  );
}
