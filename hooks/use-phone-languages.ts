import { useLocales } from "expo-localization";

/** The user's languages, most wanted first, as codes such as "ko". */
export const usePhoneLanguages = (): (string | null)[] =>
  useLocales().map(({ languageCode }) => languageCode);
