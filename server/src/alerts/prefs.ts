import type { AlertPref } from '@safety/core/alerts/api';
import { alertCenter, centerAt, isSamePref } from '@safety/core/alerts/rules';

import type { Context } from '../context';
import type { Db } from '../db/schema';
import { withdrawEvents } from '../live/feed';
import { eventKind } from '../live/topics';

export interface SavedPref {
  userId: string;
  pref: AlertPref;
  sinceCursor: number;
}

export const prefChanged = eventKind<SavedPref>('alertPref.changed');

export async function findPref(db: Db, userId: string): Promise<SavedPref | undefined> {
  const row = await db.selectFrom('alertPrefs').selectAll().where('userId', '=', userId).executeTakeFirst();
  return row && { ...row, pref: JSON.parse(row.pref) as AlertPref };
}

export async function savePref({ feed }: Context, userId: string, wanted: AlertPref): Promise<AlertPref> {
  const center = alertCenter(wanted);
  const pref = { ...wanted, ...(center && centerAt(center)) };
  await feed.write(async (tx, publish) => {
    const before = await findPref(tx, userId);
    // Saving the same again must not cost the user the alerts that they have yet to catch up on.
    if (before && isSamePref(before.pref, pref)) return;
    const sinceCursor = await feed.head(tx);
    const columns = { pref: JSON.stringify(pref), sinceCursor };
    await tx
      .insertInto('alertPrefs')
      .values({ userId, ...columns })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
      .execute();
    // Earlier centres would add up to a trail of where the user has been.
    const subject = `alertPref:${userId}`;
    await withdrawEvents(tx, subject);
    publish.event(prefChanged, { userId, pref, sinceCursor }, { subject, actorId: userId });
  });
  return pref;
}
