// Stands in for the system's language and time zone. `Date` keeps the
// process's own zone whatever is set here, as it does in Hermes.

export const phoneRegion = {
  reset() {
    this.language = "en";
    this.timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  },
};
phoneRegion.reset();

export const localizationModule = {
  useLocales: () => [{ languageCode: phoneRegion.language }],
  getCalendars: () => [{ timeZone: phoneRegion.timeZone }],
};
