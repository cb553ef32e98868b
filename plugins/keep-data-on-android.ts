import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
  XML,
  type ConfigPlugin,
} from "expo/config-plugins";

const STORAGE_CAP_MB = 64;

const permission = (name: string) => `android.permission.${name}`;

/** Asked for by the template or by a library, and used by nothing here. */
const UNUSED_PERMISSIONS = [
  ...[
    "ACCESS_NETWORK_STATE",
    "READ_APP_BADGE",
    "READ_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
    "WAKE_LOCK",
    "WRITE_EXTERNAL_STORAGE",
  ].map(permission),
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // Launcher badges, from expo-notifications' ShortcutBadger.
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const withXmlFile =
  (path: string, xml: XML.XMLObject): ConfigPlugin =>
  (config) =>
    withDangerousMod(config, [
      "android",
      async (mod) => {
        const sources = `${mod.modRequest.platformProjectRoot}/app/src`;
        await XML.writeXMLAsync({ path: `${sources}/${path}`, xml });
        return mod;
      },
    ]);

// Release builds only: a debug build needs the network to reach Metro.
const withoutInternet = withXmlFile("release/AndroidManifest.xml", {
  manifest: {
    $: {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
      "xmlns:tools": "http://schemas.android.com/tools",
    },
    "uses-permission": {
      $: { "android:name": permission("INTERNET"), "tools:node": "remove" },
    },
  },
});

const EXCLUDE_ALL = {
  exclude: ["root", "file", "database", "sharedpref", "external"].map(
    (domain) => ({ $: { domain, path: "." } })
  ),
};

// From Android 12, allowBackup no longer stops a device-to-device transfer.
const withExtractionRules = withXmlFile(
  "main/res/xml/data_extraction_rules.xml",
  {
    "data-extraction-rules": {
      "cloud-backup": EXCLUDE_ALL,
      "device-transfer": EXCLUDE_ALL,
    },
  }
);

const withRulesInManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults
    );
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return mod;
  });

const withHigherStorageCap: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      String(STORAGE_CAP_MB)
    );
    return mod;
  });

const keepDataOnAndroid: ConfigPlugin = (config) =>
  withPlugins(
    AndroidConfig.Permissions.withBlockedPermissions(
      config,
      UNUSED_PERMISSIONS
    ),
    [
      withoutInternet,
      withExtractionRules,
      withRulesInManifest,
      withHigherStorageCap,
    ]
  );

export default keepDataOnAndroid;
