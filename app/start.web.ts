import { registerRootComponent } from "expo";

import { loadSkia } from "@/lib/load-skia.web";

export async function startApp(): Promise<void> {
  // Skia must have loaded before any module that draws is run.
  await loadSkia();
  const { App } = await import("./root");
  registerRootComponent(App);
}
