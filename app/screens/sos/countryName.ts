/** The distance from A to the regional indicator A. Two indicators draw a flag. */
const FLAG_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

/** Hermes lacks `Intl.DisplayNames`, so there the flag is followed by the code. */
export function countryName(code: string, language: string): string {
  const flag = String.fromCodePoint(...Array.from(code, (letter) => letter.charCodeAt(0) + FLAG_OFFSET));
  try {
    return `${flag} ${new Intl.DisplayNames(language, { type: 'region' }).of(code) ?? code}`;
  } catch {
    return `${flag} ${code}`;
  }
}
