import type { Point } from '@safety/core/geo';

/** `askable` can still show the system's prompt; `blocked` can be changed only in its settings. */
export type Permission = 'granted' | 'askable' | 'blocked';

export interface Fix extends Point {
  accuracyM: number;
  /** Metres a second, where the phone knows it. */
  speed: number | null;
  /** On the phone's clock. */
  at: number;
}

export interface RawReply {
  status: number;
  text: string;
  retryAfter: string | null;
}
