import { clearJustSent } from './sending';

/** Importing `sending` declares the outbox kinds, so waiting reports go out without a screen. */
export function startReports(): () => void {
  return clearJustSent;
}
