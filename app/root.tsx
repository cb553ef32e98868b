import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { hide as hideSplash, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useSyncExternalStore,
} from "react";
import { Appearance, AppState, Platform, StyleSheet, View } from "react-native";
import { type MD3Theme, PaperProvider } from "react-native-paper";
import {
  SafeAreaProvider,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { RootStack } from "@/app/navigation/root-stack";
import { MoveSheet } from "@/components/categories/move-sheet";
import { ExportButton } from "@/components/settings/data-buttons";
import { WhySheet } from "@/components/today/why-sheet";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Inert } from "@/components/ui/inert";
import { EmptyList } from "@/components/ui/lists";
import { useAnnouncement } from "@/components/ui/notice";
import { BelowTheFold, CardStack } from "@/components/ui/screen";
import { TapShield } from "@/components/ui/touchable";
import { LANGUAGES } from "@/constants/categories";
import { catalogueFor } from "@/constants/copy";
import { MAX_APP_WIDTH, themes } from "@/constants/theme";
import { CopyContext, useCopy } from "@/hooks/use-copy";
import { usePhoneLanguages } from "@/hooks/use-phone-languages";
import { millisecondsToMidnight, readClock } from "@/lib/clock";
import { onOutsideChange } from "@/lib/storage/this-device";
import { actions, type AppStore, useAppStore } from "@/lib/store";
import type { Language, Settings } from "@/types";

import { BackgroundWork } from "./background-work";

void preventAutoHideAsync();

export function App(): ReactElement {
  useStayCurrent();
  const [hasIcons, iconError] = useFonts(MaterialCommunityIcons.font);
  const question = useAppStore((state) => state.question);
  const sheet = useAppStore((state) => state.sheet);
  const generation = useAppStore((state) => state.generation);
  const stage = useAppStore(stageOf);
  const theme = useChosenTheme();
  useAnnouncement(useAppStore((state) => state.toast?.message));
  // A browser draws each icon when the font arrives; a phone only if it is there.
  const canDrawIcons = Platform.OS === "web" || hasIcons || iconError !== null;
  const isReady = canDrawIcons && stage !== undefined;

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return (
    <View style={[styles.page, { backgroundColor: theme.colors.background }]}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      <View style={styles.phone}>
        <SafeAreaProvider>
          <PaperProvider theme={theme}>
            <LanguageProvider>
              <Inert isInert={question !== undefined}>
                {isReady && (
                  <CrashBoundary key={`${generation} ${stage}`}>
                    <Inert isInert={sheet !== undefined}>
                      <RootStack stage={stage} />
                    </Inert>
                    {/* Sheets lie over the navigator, to cover its header and tabs. */}
                    {sheet?.name === "why" && <WhySheet />}
                    {sheet?.name === "move" && <MoveSheet {...sheet} />}
                  </CrashBoundary>
                )}
              </Inert>

              {question && (
                <ConfirmDialog key={question.title} question={question} />
              )}
              {isReady && (
                <BelowTheFold>
                  <BackgroundWork />
                </BelowTheFold>
              )}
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

const isLanguage = (code: string | null): code is Language =>
  LANGUAGES.some((each) => each === code);

/** The language chosen in Settings, or else the first of the phone's that the app has. */
function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const chosen = useAppStore((state) => settingsOf(state)?.language);
  const phones = usePhoneLanguages().find(isLanguage);
  const rhythm = useAppStore(
    ({ budget }) => budget?.open.period.schedule.rhythm ?? "varies"
  );
  const copy = catalogueFor(chosen ?? phones ?? "en", rhythm);

  useEffect(() => {
    if (Platform.OS !== "web") return;
    document.documentElement.lang = copy.language;
    document.title = copy.appName;
  }, [copy]);

  return <CopyContext value={copy}>{children}</CopyContext>;
}

/** Catches a change of clock or time zone, which fires no event. */
const LONGEST_WAIT_MS = 15_000;

/** Where the clocks change at midnight, that midnight may already be past. */
const SHORTEST_WAIT_MS = 100;

/** Launches, then follows midnight, the foreground and other browser tabs. */
function useStayCurrent(): void {
  useEffect(() => {
    // Unreadable data is tried again only when the user asks.
    const refresh = () => {
      if (!useAppStore.getState().fault) void actions.refresh();
    };
    let timer: ReturnType<typeof setTimeout>;
    const watchClock = () => {
      if (readClock().today !== useAppStore.getState().clockDay) refresh();
      const wait = Math.max(
        SHORTEST_WAIT_MS,
        Math.min(millisecondsToMidnight(), LONGEST_WAIT_MS)
      );
      timer = setTimeout(watchClock, wait);
    };

    void actions.refresh();
    watchClock();
    const stopListening = onOutsideChange(refresh);
    const foreground = AppState.addEventListener("change", (state) => {
      if (state === "active") refresh();
    });
    return () => {
      clearTimeout(timer);
      stopListening();
      foreground.remove();
    };
  }, []);
}

/** Turns an error while drawing into a way back, not a blank page. */
class CrashBoundary extends Component<PropsWithChildren> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  private readonly startOver = (): void => {
    actions.showSheet(undefined);
    this.setState({ hasCrashed: false });
  };

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashNotice onBack={this.startOver} />;
  }
}

function CrashNotice({ onBack }: { onBack(): void }): ReactElement {
  const copy = useCopy();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <CardStack>
        <EmptyList
          icon="alert-circle-outline"
          title={copy.recovery.crashHeading}
          body={copy.recovery.crashBody}
        />
        <Button
          title={copy.period.backToToday}
          onPress={onBack}
          testID="crash-back"
        />
        <ExportButton />
      </CardStack>
    </View>
  );
}

function followAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

function useChosenTheme(): MD3Theme {
  const chosen = useAppStore((state) => settingsOf(state)?.theme ?? "dark");
  // Not useColorScheme, which on the web misses a change that falls just before a render.
  const scheme = useSyncExternalStore(
    followAppearance,
    Appearance.getColorScheme
  );
  const phones = scheme === "light" ? "light" : "dark";
  const theme = themes[chosen === "phone" ? phones : chosen];
  useEffect(() => {
    if (Platform.OS === "web")
      Object.assign(document.body.style, {
        background: theme.colors.background,
        colorScheme: theme.dark ? "dark" : "light",
      });
  }, [theme]);
  return theme;
}

const settingsOf = ({
  fault,
  budget,
  salvagedSettings,
}: AppStore): Settings | undefined =>
  fault ? salvagedSettings : budget?.settings;

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: "center",
    overflow: "hidden",
  },
  phone: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_APP_WIDTH,
    // Not "hidden", which a browser scrolls to reach a sheet that is still rising.
    overflow: Platform.OS === "web" ? ("clip" as "hidden") : "hidden",
  },
  screen: { flex: 1 },
});
