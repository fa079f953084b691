import type { Point } from '@safety/core/geo';
import { MINUTE } from '@safety/core/time';

import type { Fix } from '@lib/device/types';

import { persistentStore } from '../persistence';

const MAX_FIX_AGE = 2 * MINUTE;
const MAX_FIX_ERROR_M = 100;
/** A draft picked up later may be about another place. */
const MAX_PIN_AGE = 30 * MINUTE;

export interface Draft {
  description: string;
  /** Placed or confirmed by hand. */
  pin?: { point: Point; at: number };
}

/** The key of the draft that is not an edit of a refused report. */
export const NEW_DRAFT = 'new';

export const useDrafts = persistentStore<{ byKey: Partial<Record<string, Draft>> }>(
  'reportDrafts',
  'account',
  { byKey: {} },
);

export function changeDraft(key: string, changes: Partial<Draft>): void {
  useDrafts.setState(({ byKey }) => ({
    byKey: { ...byKey, [key]: { description: '', ...byKey[key], ...changes } },
  }));
}

export function discardDraft(key: string): void {
  useDrafts.setState(({ byKey: { [key]: _discarded, ...byKey } }) => ({ byKey }));
}

export function isGoodFix(fix: Fix | null, now: number): fix is Fix {
  return fix !== null && Math.abs(now - fix.at) <= MAX_FIX_AGE && fix.accuracyM <= MAX_FIX_ERROR_M;
}

export type Place =
  | { source: 'hand' | 'fix'; point: Point }
  | { source: 'unconfirmed'; doubt: 'oldPin' | 'unsureFix' | 'savedPoint'; point: Point }
  | { source: 'missing'; point: null };

/** Where the report would go. A pin placed by hand wins over any fix. */
export function choosePlace(pin: Draft['pin'], fix: Fix | null, saved: Point | null, now: number): Place {
  if (pin && now - pin.at <= MAX_PIN_AGE) return { source: 'hand', point: pin.point };
  if (pin) return { source: 'unconfirmed', doubt: 'oldPin', point: pin.point };
  if (fix) {
    const point = { lat: fix.lat, lng: fix.lng };
    return isGoodFix(fix, now)
      ? { source: 'fix', point }
      : { source: 'unconfirmed', doubt: 'unsureFix', point };
  }
  return saved
    ? { source: 'unconfirmed', doubt: 'savedPoint', point: saved }
    : { source: 'missing', point: null };
}
