import { phone } from '../__tests__/support/phone';

export const getLocales = () =>
  phone.languages.map((languageTag) => ({
    languageTag,
    regionCode: /-([A-Z]{2})\b/.exec(languageTag)?.[1] ?? null,
  }));

export const getCalendars = () => [{ timeZone: phone.timeZone, uses24hourClock: true }];
