import type { Fix, Permission } from './types';

interface Reading {
  coords: { latitude: number; longitude: number; accuracy: number | null; speed: number | null };
  timestamp: number;
}

const UNKNOWN_ACCURACY_M = 10_000;

/** iOS marks an unknown accuracy or speed with a negative number. */
export function toFix({ coords: { latitude, longitude, accuracy, speed }, timestamp }: Reading): Fix {
  return {
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy !== null && accuracy >= 0 ? accuracy : UNKNOWN_ACCURACY_M,
    speed: speed !== null && speed >= 0 ? speed : null,
    at: timestamp,
  };
}

export function toPermission(answer: { granted: boolean; canAskAgain: boolean }): Permission {
  if (answer.granted) return 'granted';
  return answer.canAskAgain ? 'askable' : 'blocked';
}
