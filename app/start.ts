import { registerRootComponent } from "expo";

import { App } from "./root";

export function startApp(): void {
  registerRootComponent(App);
}
