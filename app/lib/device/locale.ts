import { getCalendars, getLocales } from 'expo-localization';

export const deviceLanguages = (): string[] => getLocales().map((locale) => locale.languageTag);

export const deviceRegion = (): string | undefined =>
  getLocales().find((locale) => /^[A-Z]{2}$/.test(locale.regionCode ?? ''))?.regionCode ?? undefined;

export const deviceTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

export const deviceUses24Hours = (): boolean => getCalendars()[0].uses24hourClock ?? false;
