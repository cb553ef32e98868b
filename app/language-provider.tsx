import { useEffect, type ReactElement, type ReactNode } from "react";
import { Platform } from "react-native";

import { LANGUAGES } from "@/constants/categories";
import { catalogues } from "@/constants/copy";
import { CopyContext } from "@/hooks/use-copy";
import { usePhoneLanguages } from "@/hooks/use-phone-languages";
import { useAppStore } from "@/lib/store";
import type { Language } from "@/types";

const isLanguage = (code: string | null): code is Language =>
  LANGUAGES.some((each) => each === code);

interface LanguageProviderProps {
  children: ReactNode;
}

/** The language chosen in Settings, or else the first of the phone's that the app has. */
export function LanguageProvider({
  children,
}: LanguageProviderProps): ReactElement {
  const chosen = useAppStore(({ budget, fault }) =>
    fault ? undefined : budget?.settings.language
  );
  const phones = usePhoneLanguages().find(isLanguage);
  const copy = catalogues[chosen ?? phones ?? "en"];

  useEffect(() => {
    if (Platform.OS !== "web") return;
    document.documentElement.lang = copy.language;
    document.title = copy.appName;
  }, [copy]);

  return <CopyContext value={copy}>{children}</CopyContext>;
}
