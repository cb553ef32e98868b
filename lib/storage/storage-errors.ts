export type Fault = "readFailed" | "damaged" | "newerFormat" | "vanished";

export class UnreadableData extends Error {
  constructor(
    readonly fault: Fault,
    cause?: unknown
  ) {
    super(`Stored data is unreadable: ${fault}`, { cause });
  }
}

export type WriteFault =
  "full" | "tooLarge" | "dateOutOfRange" | "unsound" | "failed";

/** Nothing has been changed. */
export class WriteFailure extends Error {
  constructor(
    readonly fault: WriteFault,
    cause?: unknown
  ) {
    super(`Nothing was saved: ${fault}`, { cause });
  }
}

/** How a browser, SQLite and iOS each say that there is no room. */
const NO_ROOM =
  /quota|SQLITE_FULL|disk is full|no space left|out of space|Code=640/i;

export const toWriteFailure = (error: unknown): WriteFailure =>
  new WriteFailure(NO_ROOM.test(String(error)) ? "full" : "failed", error);
