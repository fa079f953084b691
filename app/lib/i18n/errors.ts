import { ApiError } from '../api/errors';
import { i18n } from './index';
import type { translations } from './translations';

type ErrorKey = `errors.${keyof typeof translations.en.errors}`;

/** The sentence for a server's error code or a schema's message. */
export function describeCode(code: string | undefined): string {
  const key = `errors.${code}`;
  return i18n.t(i18n.exists(key) ? (key as ErrorKey) : 'errors.unknown');
}

export function describeError(error: unknown): string {
  return describeCode(error instanceof ApiError ? error.code : undefined);
}
