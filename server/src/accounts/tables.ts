import type { Language } from '@safety/core/languages';

import type { Flag } from '../db/schema';

export interface AccountTables {
  users: {
    id: string;
    /** The canonical phone number or e-mail address. */
    destination: string;
    displayName: string;
    language: Language;
    drivingDetection: Flag;
    createdAt: number;
  };
  /** `id` is the hash of the token. */
  sessions: { id: string; userId: string; createdAt: number };
  signInCodes: { id: string; destination: string; codeHash: string; tries: number; expiresAt: number };
}
