import type { ReactElement } from "react";

import { MoveSheet } from "@/components/categories/move-sheet";
import { WhySheet } from "@/components/today/why-sheet";
import type { OverlaySlice } from "@/lib/store/overlay-slice";

interface SheetsProps {
  sheet: NonNullable<OverlaySlice["sheet"]>;
}

/** Sheets lie over the navigator, so that they cover its header and tabs. */
export function Sheets({ sheet }: SheetsProps): ReactElement {
  return sheet.name === "why" ? (
    <WhySheet />
  ) : (
    <MoveSheet category={sheet.category} />
  );
}
