import type { CSSProperties, ReactElement } from "react";

import type { InertProps } from "./inert";

/** `inert` also keeps the Tab key out, which aria-hidden does not. */
export function Inert({
  isInert,
  isInline,
  children,
}: InertProps): ReactElement {
  return (
    <div inert={isInert} style={isInline ? undefined : fill}>
      {children}
    </div>
  );
}

const fill: CSSProperties = {
  display: "flex",
  flexDirection: "column",
  flex: 1,
  minHeight: 0,
  position: "relative",
};
