export const LANGUAGES = [
  'es-419',
  'es',
  'ca',
  'en',
  'fr',
  'it',
  'de',
  'pt',
  'nl',
  'ru',
  'ja',
  'zh',
] as const;
export type Language = (typeof LANGUAGES)[number];

/** Regions whose Spanish is closer to Spain's than to Latin America's. */
const PENINSULAR_SPANISH = new Set(['es', 'ea', 'ic', 'gq', 'ph', 'ad']);

function supportedLanguage(tag: string): Language | undefined {
  const [base, ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (base !== 'es') return LANGUAGES.find((language) => language === base);
  const region = subtags.find((subtag) => /^([a-z]{2}|\d{3})$/.test(subtag));
  return !region || PENINSULAR_SPANISH.has(region) ? 'es' : 'es-419';
}

/** The first of a device's preferred languages that the app speaks, or English. */
export function pickLanguage(preferred: readonly string[]): Language {
  return preferred.map(supportedLanguage).find(Boolean) ?? 'en';
}
