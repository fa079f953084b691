const EMAIL = /[\p{L}\p{N}_+-]@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)*\.\p{L}{2,}/u;
const SPACED_EMAIL = /[\p{L}\p{N}](?: @ | ?[[(](?:at|@)[\])] ?)[\p{L}\p{N}-]+\.\p{L}{2,}/iu;

const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
const YEAR = '(?:19|20)\\d\\d';
const CLOCK = '(?:[01]?\\d|2[0-4])[.:h][0-5]\\d';
const CURRENCY = '(?:\\p{Sc}|euros?|eur|usd|dollars?|d[oó]lares|pesos|reais|yen|руб\\p{L}*|円|元)';
const AMOUNT = '\\d{1,3}(?:[., ]\\d{3}){1,2}(?:[.,]\\d\\d)?';
const STREET = '(?:block|blk|cuadra|番地)';

/** Matches a whole number only, so that a piece of `06.12.34.56.78` is not taken for a date. */
const whole = (pattern: string) => new RegExp(`(^|[^\\d.+-]|\\D[.-])(?:${pattern})(?![.-]?\\d)`, 'giu');

/** Numbers that are long enough to pass for a phone's, alone or side by side. */
const HARMLESS = [
  whole(`${YEAR}[./-]${DAY}[./-]${DAY}`),
  whole(`${DAY}[./-]${DAY}[./-](?:${YEAR}|\\d\\d)`),
  whole(`${CLOCK}(?::[0-5]\\d)?(?: ?- ?${CLOCK})?`),
  whole(`${YEAR} ?- ?${YEAR}`),
  whole('\\d{1,3}00 ?- ?\\d{1,3}00'),
  whole(`\\d{1,5} ?- ?\\d{1,5} ${STREET}`),
  whole(`${AMOUNT} ?${CURRENCY}`),
  whole(`${CURRENCY} ?${AMOUNT}`),
  whole('\\d{1,2}(?:\\.\\d{3}){2}'),
];

const DIGIT_RUN = /\d(?:[ ()./-]{0,3}\d)*/g;
const FEWEST_DIGITS = 8;
/** Countries where people give seven digits as a whole phone number. */
const SEVEN_DIGIT_COUNTRIES = new Set(['US', 'CA', 'PR', 'IS', 'RU', 'BZ', 'GY', 'SR', 'JM', 'TT', 'FJ']);
const SEVEN_DIGIT_SHAPE = /^[2-9]\d\d-(?:\d{4}|\d\d-\d\d)$/;

function normalize(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}−ー]/gu, '-')
    .replace(/[^\S\n]+/g, ' ');
}

/**
 * Whether text holds an e-mail address or a phone number. It goes by shape rather than by numbering
 * plans, so it needs no country and no metadata in the app's bundle.
 */
export function hasContactDetails(text: string, country?: string): boolean {
  const plain = normalize(text);
  if (EMAIL.test(plain) || SPACED_EMAIL.test(plain)) return true;
  const fewest = SEVEN_DIGIT_COUNTRIES.has(country?.toUpperCase() ?? '') ? 7 : FEWEST_DIGITS;
  const masked = HARMLESS.reduce((rest, pattern) => rest.replace(pattern, '$1#'), plain);
  return (masked.match(DIGIT_RUN) ?? []).some(
    (run) => run.replace(/\D/g, '').length >= fewest || SEVEN_DIGIT_SHAPE.test(run),
  );
}
