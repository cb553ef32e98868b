// Whatever Back can close has an entry in the browser's history. The address
// never changes, so a reload works on any static server.

/** The last one answers Back. */
const handlers: (() => void)[] = [];

const depthNow = (): number =>
  (history.state as { depth?: number } | null)?.depth ?? 0;
let depth = depthNow();

/** Entries are left in place when a button closes something, and used again. */
function addEntries(): void {
  while (depth < handlers.length) history.pushState({ depth: ++depth }, "");
}

window.addEventListener("popstate", () => {
  const isBack = depthNow() < depth;
  depth = depthNow();
  if (!isBack) return;
  const handler = handlers.at(-1);
  if (!handler) return history.back();
  handler();
  // It may have asked a question and stayed open.
  setTimeout(addEntries);
});

function register(handler: () => void, position: number): () => void {
  handlers.splice(position, 0, handler);
  addEntries();
  return () => void handlers.splice(handlers.indexOf(handler), 1);
}

export function interceptBack(handler: () => void): () => void {
  const onKey = ({ key }: KeyboardEvent) => {
    if (key === "Escape" && handlers.at(-1) === handler) handler();
  };
  const unregister = register(handler, handlers.length);
  // Captured, because a text field keeps its keys to itself.
  window.addEventListener("keydown", onKey, true);
  return () => {
    window.removeEventListener("keydown", onKey, true);
    unregister();
  };
}

export const followBack = (goBack: () => void): (() => void) =>
  register(goBack, 0);
