import type { ServerFrame } from '@safety/core/live/frames';

/** Names a kind of event and fixes the type of its payload. */
export interface EventKind<Payload> {
  name: string;
  /** Never set: it only carries the type. */
  payload?: Payload;
}

export function eventKind<Payload>(name: string): EventKind<Payload> {
  return { name };
}

export const userTopic = (userId: string): string => `user:${userId}`;

/** A frame for one user, replayed if they were away. */
export const userFrame = eventKind<{ userId: string; frame: ServerFrame }>('user.frame');

/** It names no user, so that a deleted account leaves no trace in the feed. */
export const sessionsEnded = eventKind<{ sessionIds: string[] }>('sessions.ended');
