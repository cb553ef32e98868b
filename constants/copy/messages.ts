type Won = (amount: number) => string;

/** A sentence for each kind of a code. */
export type Messages<Code extends { kind: string }> = {
  [Kind in Code["kind"]]:
    string | ((code: Code & { kind: Kind }, won: Won) => string);
};

/** Puts a code into words. `won` is given where the sentence may hold the user's own amounts. */
export const inWords =
  <Code extends { kind: string }>(messages: Messages<Code>) =>
  (code: Code, won?: unknown): string => {
    const message = messages[code.kind as Code["kind"]];
    return typeof message === "string" ? message : message(code, won as Won);
  };
