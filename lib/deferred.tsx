import { createElement, useEffect, type ComponentType } from "react";
import { create } from "zustand";

const RETRY_MS = 2_000;

/** Lets the frame that is being made reach the screen first. */
const afterPaint = (): Promise<void> =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/**
 * Code that is loaded once the first figure has been drawn. Its components
 * draw nothing until then; unlike React.lazy's, they never wait after that.
 */
export function deferModule<Exports>(load: () => Promise<Exports>) {
  const useLoaded = create<{ exports?: Exports }>(() => ({}));
  let isStarted = false;

  async function loadUntilDone(): Promise<void> {
    try {
      useLoaded.setState({ exports: await load() });
    } catch {
      // Only a browser can fail here, by losing its server for a while.
      setTimeout(loadUntilDone, RETRY_MS);
    }
  }

  function start(): void {
    if (!isStarted) void afterPaint().then(loadUntilDone);
    isStarted = true;
  }

  function component<Props extends object>(
    pick: (exports: Exports) => ComponentType<Props>
  ): ComponentType<Props> {
    return function Deferred(props) {
      const exports = useLoaded((state) => state.exports);
      useEffect(start, []);
      return exports ? createElement(pick(exports), props) : null;
    };
  }

  return { start, component };
}
