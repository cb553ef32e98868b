// First, so that the database opens while the rest of the app loads.
import "@/lib/storage/this-device";

import { registerRootComponent } from "expo";

import { App } from "@/app/root";

registerRootComponent(App);
