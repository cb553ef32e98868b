import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { hide as hideSplash, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { RootStack } from "@/app/navigation/root-stack";
import { RecoveryScreen } from "@/app/screens/recovery-screen";
import { CrashBoundary } from "@/components/recovery/crash-boundary";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Inert } from "@/components/ui/inert";
import { ToastBar } from "@/components/ui/toast-bar";
import { MAX_APP_WIDTH, palette, paperTheme } from "@/constants/theme";
import { useStayCurrent } from "@/hooks/use-stay-current";
import { useAppStore } from "@/lib/store";

void preventAutoHideAsync();

export function App(): ReactElement {
  useStayCurrent();
  const [hasIcons, iconError] = useFonts(MaterialCommunityIcons.font);
  const fault = useAppStore((state) => state.fault);
  const question = useAppStore((state) => state.question);
  const generation = useAppStore((state) => state.generation);
  const isLoaded = useAppStore((state) => state.budget !== undefined);
  const hasBudget = useAppStore((state) => Boolean(state.budget));
  const isReady =
    (hasIcons || iconError !== null) && (isLoaded || fault !== undefined);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.page}>
      <StatusBar style="light" />
      <View style={styles.phone}>
        <SafeAreaProvider>
          <PaperProvider theme={paperTheme}>
            <Inert isInert={question !== undefined}>
              {isReady && (
                <CrashBoundary key={`${generation} ${hasBudget}`}>
                  {fault ? (
                    <RecoveryScreen fault={fault} />
                  ) : (
                    <RootStack hasBudget={hasBudget} />
                  )}
                </CrashBoundary>
              )}
            </Inert>
            <ToastBar />
            {question && <ConfirmDialog question={question} />}
          </PaperProvider>
        </SafeAreaProvider>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center", backgroundColor: palette.background },
  phone: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_APP_WIDTH,
    overflow: "hidden",
  },
});
