import { getIsoCountryCodeAsync } from 'expo-cellular';

/** Undefined without a SIM, and on iOS 16 and later, which withhold the country. */
export async function simCountry(): Promise<string | undefined> {
  const code = await getIsoCountryCodeAsync().catch(() => null);
  return code && /^[a-z]{2}$/i.test(code) ? code.toUpperCase() : undefined;
}
