import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { hide as hideSplash, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { RootStack } from "@/app/navigation/root-stack";
import { animated } from "@/components/animated";
import { Inert } from "@/components/ui/inert";
import { TapShield } from "@/components/ui/tap-shield";
import { ToastBar } from "@/components/ui/toast-bar";
import { paperTheme } from "@/constants/library-themes";
import { MAX_APP_WIDTH, palette } from "@/constants/theme";
import { useStayCurrent } from "@/hooks/use-stay-current";
import { useAppStore, type AppStore } from "@/lib/store";

import { CrashBoundary } from "./crash-boundary";
import { LanguageProvider } from "./language-provider";
import { Later } from "./later";

void preventAutoHideAsync();

export function App(): ReactElement {
  useStayCurrent();
  const [hasIcons, iconError] = useFonts(MaterialCommunityIcons.font);
  const question = useAppStore((state) => state.question);
  const sheet = useAppStore((state) => state.sheet);
  const generation = useAppStore((state) => state.generation);
  const stage = useAppStore(stageOf);
  // A browser draws each icon when the font arrives; a phone only if it is there.
  const canDrawIcons = Platform.OS === "web" || hasIcons || iconError !== null;
  const isReady = canDrawIcons && stage !== undefined;

  useEffect(() => {
    if (!isReady) return;
    hideSplash();
    animated.start();
  }, [isReady]);

  return (
    <View style={styles.page}>
      <StatusBar style="light" />
      <View style={styles.phone}>
        <SafeAreaProvider>
          <PaperProvider theme={paperTheme}>
            <LanguageProvider>
              <Inert isInert={question !== undefined}>
                {isReady && (
                  <CrashBoundary key={`${generation} ${stage}`}>
                    <Inert isInert={sheet !== undefined}>
                      <RootStack stage={stage} />
                    </Inert>
                    {sheet && stage === "budget" && (
                      <Later.Sheets sheet={sheet} />
                    )}
                  </CrashBoundary>
                )}
              </Inert>
              <ToastBar />
              {question && (
                <Later.ConfirmDialog key={question.title} question={question} />
              )}
              {isReady && <Later.BackgroundWork />}
            </LanguageProvider>
          </PaperProvider>
        </SafeAreaProvider>
      </View>
      <TapShield />
    </View>
  );
}

/** Undefined until launch has read the store. */
function stageOf({ fault, budget }: AppStore) {
  if (fault) return "recovery";
  if (budget === null) return "setup";
  return budget && "budget";
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: "center",
    overflow: "hidden",
    backgroundColor: palette.background,
  },
  phone: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_APP_WIDTH,
    overflow: "hidden",
  },
});
