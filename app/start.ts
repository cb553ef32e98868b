import { registerRootComponent } from "expo";

import { PaycheckApp } from "./root";

export function startApp(): void {
  registerRootComponent(PaycheckApp);
}
