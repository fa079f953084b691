import { getIncident, listIncidents, listMyIncidents } from '@safety/core/incidents/api';
import type { Cluster } from '@safety/core/incidents/model';
import { VISIBLE_STATUSES } from '@safety/core/incidents/status';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { Context } from '../context';
import type { Db } from '../db/schema';
import { notFound } from '../http/errors';
import { route } from '../http/route';
import { readMapQuery, toFilter, type MapFilter } from './filter';
import { coveringSquares } from './grid';
import { canSee, selectFor, selectOwn, toIncident } from './rows';

const MAX_PINS = 300;
/** A crowded view still names its newest reports, so that the list beside the map is never empty. */
const PINS_AMONG_CLUSTERS = 50;
const CLUSTERS_ACROSS = 8;
const MAX_OWN_REPORTS = 500;

function matching(db: Db, { boxes, types, from, to }: MapFilter) {
  const squares = coveringSquares(boxes);
  let query = db
    .selectFrom('incidents')
    .where('occurredAt', '>=', from)
    .where('type', 'in', types)
    .where('status', 'in', VISIBLE_STATUSES)
    .where((eb) =>
      eb.or(
        boxes.map(([west, south, east, north]) =>
          eb.and([eb.between('lat', south, north), eb.between('lng', west, east)]),
        ),
      ),
    );
  if (to !== undefined) query = query.where('occurredAt', '<', to);
  return squares ? query.where(squares.grid, 'in', squares.ids) : query;
}

function clustersOf(db: Db, filter: MapFilter, pinIds: string[]): Promise<Cluster[]> {
  const width = filter.boxes.reduce((sum, [west, , east]) => sum + east - west, 0);
  const span = Math.max(width, 0.001, ...filter.boxes.map(([, south, , north]) => north - south));
  // A power of two keeps the squares in place while the map pans.
  const size = sql.lit(2 ** Math.ceil(Math.log2(span / CLUSTERS_ACROSS)));
  return matching(db, filter)
    .where('id', 'not in', pinIds)
    .select(({ fn }) => [
      fn.avg<number>('lat').as('lat'),
      fn.avg<number>('lng').as('lng'),
      fn.countAll<number>().as('count'),
    ])
    .groupBy([sql`floor(incidents.lat / ${size})`, sql`floor(incidents.lng / ${size})`])
    .execute();
}

async function searchMap(db: Db, filter: MapFilter, userId: string) {
  const newest = matching(db, filter)
    .select('id')
    .orderBy('occurredAt', 'desc')
    .orderBy('id')
    .limit(MAX_PINS + 1);
  const rows = await selectFor(db, userId)
    .where('id', 'in', newest)
    .orderBy('occurredAt', 'desc')
    .orderBy('id')
    .execute();
  const crowded = rows.length > MAX_PINS;
  const pins = crowded ? rows.slice(0, PINS_AMONG_CLUSTERS) : rows;
  const pinIds = pins.map(({ id }) => id);
  return {
    incidents: pins.map((row) => toIncident(row, userId)),
    clusters: crowded ? await clustersOf(db, filter, pinIds) : [],
  };
}

export function serveBrowsing(app: FastifyInstance, { db, now }: Context): void {
  route(app, listIncidents, ({ query, userId }) =>
    searchMap(db, toFilter(readMapQuery(query), now()), userId),
  );

  route(app, getIncident, async ({ params, userId }) => {
    const row = await selectFor(db, userId).where('id', '=', params.id).executeTakeFirst();
    if (!row || !canSee(row, userId)) throw notFound();
    return toIncident(row, userId);
  });

  route(app, listMyIncidents, async ({ userId }) => {
    const rows = await selectOwn(db, userId)
      .where('status', '!=', 'deleted')
      .limit(MAX_OWN_REPORTS)
      .execute();
    return { incidents: rows.map((row) => toIncident(row, userId)) };
  });
}
