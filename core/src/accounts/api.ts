import { z } from 'zod';

import { endpoint } from '../api/endpoint';
import { countryCode, id, instant, requiredText } from '../api/fields';
import { LANGUAGES } from '../languages';

export const CODE_LENGTH = 6;

export const language = z.enum(LANGUAGES);
export const displayName = requiredText(40);

export const user = z.object({
  id,
  /** Empty until a circle needs it. Only circles show it. */
  displayName: z.string(),
  language,
  drivingDetection: z.boolean(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

/** A phone number or e-mail address as typed. `country` reads a number that has no `+`. */
export const signInTarget = z.object({
  destination: requiredText(254),
  country: countryCode.optional(),
  language: language.optional(),
});

/** Digits as typed or pasted: spaced, hyphenated or full-width. */
export const signInCode = z
  .string()
  .max(32, 'code_format')
  .transform((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
  .pipe(z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'code_format'));

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/code',
  summary: 'Send a sign-in code. The answer is the same for known and unknown people',
  public: true,
  body: signInTarget,
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Exchange a code for a session token, creating the account if it is new',
  public: true,
  body: signInTarget.extend({ code: signInCode }),
  reply: z.object({ token: z.string(), user }),
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'Revoke this session and close its sockets',
});

export const getMe = endpoint({ method: 'GET', path: '/me', summary: 'The signed-in user', reply: user });

export const profileChanges = z.object({ displayName, language, drivingDetection: z.boolean() }).partial();

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change the display name, language or driving detection',
  body: profileChanges,
  reply: user,
});

export const exportMe = endpoint({
  method: 'GET',
  path: '/me/export',
  summary: 'Everything stored about the user, as a JSON file',
  reply: z.record(z.string(), z.unknown()),
});

export const deleteMe = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the account and its data. Its reports stay, anonymized',
});
