/** A phone without a SIM. */
export const getIsoCountryCodeAsync = (): Promise<string | null> => Promise.resolve(null);
