import type { CSSProperties, ReactElement } from "react";

import type { CoverableProps } from "./coverable";

/** `inert` also keeps the Tab key out, which aria-hidden does not. */
export function Coverable({
  isCovered,
  children,
}: CoverableProps): ReactElement {
  return (
    <div inert={isCovered} style={fill}>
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
