import { withAppBuildGradle, type ConfigPlugin } from "expo/config-plugins";

const SIGNING = `
// A release is signed with the owner's own key, named in the environment or in ~/.gradle/gradle.properties.
def ownSetting = { name -> System.getenv(name) ?: findProperty(name) }
def ownKeystore = ownSetting("BUDGET_KEYSTORE")
android.buildTypes.release.signingConfig = !ownKeystore ? null : android.signingConfigs.create("own") {
    storeFile file(ownKeystore)
    storePassword ownSetting("BUDGET_KEYSTORE_PASSWORD")
    keyAlias ownSetting("BUDGET_KEY_ALIAS") ?: "budget"
    keyPassword ownSetting("BUDGET_KEYSTORE_PASSWORD")
}
gradle.taskGraph.whenReady { graph ->
    if (!ownKeystore && graph.allTasks.any { it.project == project && it.name.contains("Release") }) {
        throw new GradleException("A release needs your own signing key. Make one with: keytool -genkeypair -keystore budget.jks -alias budget -keyalg RSA -keysize 2048 -validity 10000. Then set BUDGET_KEYSTORE to its full path, and BUDGET_KEYSTORE_PASSWORD.")
    }
}
`;

/** The template signs releases with a public debug key, and changing a key later erases the app's data. */
const signAndroidRelease: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(SIGNING))
      mod.modResults.contents =
        contents.replace(
          /(release \{[^}]*?)signingConfig signingConfigs\.debug/,
          "$1"
        ) + SIGNING;
    return mod;
  });

export default signAndroidRelease;
