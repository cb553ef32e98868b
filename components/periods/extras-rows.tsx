import type { ReactElement } from "react";

import { ValueRow } from "@/components/ui/value-row";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { Extras } from "@/lib/engine/entries/costs";

const KINDS = ["income", "earlierRefunds", "corrections"] as const;

interface ExtrasRowsProps {
  extras: Partial<Extras>;
  /** The start of its test ids. */
  name: string;
}

/** A line for each kind of money that came in besides the pay, where there is any. */
export function ExtrasRows({ extras, name }: ExtrasRowsProps): ReactElement {
  const text = useCopy().extras;
  const money = useMoney();
  return (
    <>
      {KINDS.map((kind) => {
        const amount = extras[kind];
        return amount ? (
          <ValueRow
            key={kind}
            label={text[kind]}
            value={money.signed(amount)}
            testID={`${name}-extra-${kind}`}
          />
        ) : null;
      })}
    </>
  );
}
