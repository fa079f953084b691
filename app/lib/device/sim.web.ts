export const simCountry = (): Promise<string | undefined> => Promise.resolve(undefined);
