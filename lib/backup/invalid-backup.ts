import type { Day } from "@/types";
import type { Requirement } from "@/types/fields";

/** Why a file is refused: a code, which the catalogue puts into words. */
export type BackupFault =
  | {
      kind:
        | "tooLarge"
        | "notJson"
        | "notUtf8"
        | "notOurs"
        | "openNotLast"
        | "reportOnOpen"
        | "nothingReadable";
    }
  | { kind: "version"; found: string }
  | { kind: "missing"; place: string }
  | { kind: "badValue"; place: string; must: Requirement; found?: string }
  | { kind: "repeated"; list: string; id: string }
  | { kind: "openCount"; count: number }
  | { kind: "overlap"; id: string; other: string }
  | {
      kind: "tooMany";
      id: string;
      list: "expenses" | "transfers" | "receipts";
      most: number;
    }
  | { kind: "outsidePeriod"; id: string; date: Day }
  | { kind: "tooManySeries" }
  | {
      kind:
        | "unknownPeriod"
        | "endsBeforeStart"
        | "shares"
        | "reportDisagrees"
        | "badRefund"
        | "badSeries";
      id: string;
    };

export class InvalidBackup extends Error {
  constructor(readonly fault: BackupFault) {
    super(`Not a valid backup: ${fault.kind}`);
  }
}
