import { withEntitlementsPlist, type ConfigPlugin } from "expo/config-plugins";

/**
 * Reminders are local, and a free Apple account cannot sign the push
 * entitlement. Listed before expo-notifications, so that it runs after it.
 */
const noPushOnIos: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

export default noPushOnIos;
