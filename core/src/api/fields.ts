import { z } from 'zod';

import { countCharacters } from '../text';
import { isTimeZone } from '../time';

export const id = z.uuid();
export const idParams = z.object({ id });

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const point = z.object({ lat: latitude, lng: longitude });

/** A number in a query string. `z.coerce` would read an empty value as 0. */
export function queryNumber(schema: z.ZodNumber) {
  const digits = z.string().regex(/^-?\d+(\.\d+)?(e-?\d+)?$/);
  return z.union([z.number(), digits.transform(Number)]).pipe(schema);
}

export const pointQuery = z.object({ lat: queryNumber(latitude), lng: queryNumber(longitude) });

export const instant = z.iso.datetime({ offset: true });
export const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const timeZone = z.string().max(64).refine(isTimeZone, 'unknown_time_zone');
export const countryCode = z.string().regex(/^[A-Za-z]{2}$/);

/** Room for the longest emoji in every position, and no more. */
const MAX_UNITS_PER_CHARACTER = 16;

/**
 * Text that a person typed, limited as a person counts it. Messages are keys under `errors` in the
 * app's locales. NUL is refused because PostgreSQL cannot store it.
 */
export function typedText(maxCharacters: number) {
  return z
    .string()
    .trim()
    .max(maxCharacters * MAX_UNITS_PER_CHARACTER, { error: 'too_long', abort: true })
    .refine((value) => !value.includes('\0'), 'invalid_text')
    .refine((value) => value.length <= maxCharacters || countCharacters(value) <= maxCharacters, 'too_long');
}

export function requiredText(maxCharacters: number) {
  return typedText(maxCharacters).min(1, 'required');
}

export const errorReply = z.object({ code: z.string(), message: z.string() });
export type ErrorReply = z.infer<typeof errorReply>;
