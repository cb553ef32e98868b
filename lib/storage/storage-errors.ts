export type Fault = "readFailed" | "damaged" | "newerFormat" | "vanished";

export class UnreadableData extends Error {
  constructor(
    readonly fault: Fault,
    cause?: unknown
  ) {
    super(`Stored data is unreadable: ${fault}`, { cause });
  }
}
