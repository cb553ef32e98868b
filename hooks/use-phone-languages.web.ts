/** expo-localization reads these too, but starts `Intl` to do so, which delays launch. */
export const usePhoneLanguages = (): (string | null)[] =>
  navigator.languages.map((tag) => tag.replace(/-.*/, ""));
