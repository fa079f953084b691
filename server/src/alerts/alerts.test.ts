import { randomUUID } from 'node:crypto';

import { DEFAULT_ALERT_PREF, type AlertPref } from '@safety/core/alerts/api';
import { centerAt } from '@safety/core/alerts/rules';
import { HOUR, toIso } from '@safety/core/time';
import { expect, test } from 'vitest';

import type { TestClient } from '../testing/client';
import { serverForTest } from '../testing/serverForTest';

const HOME = { lat: 41.882, lng: -87.6278 };
const KM_PER_DEGREE = 111.195;

const savePref = (person: TestClient, changes: Partial<AlertPref> = {}) =>
  person.put('/me/alert-pref', {
    ...DEFAULT_ALERT_PREF,
    centerLat: HOME.lat,
    centerLng: HOME.lng,
    ...changes,
  });

async function report(author: TestClient, kmNorth: number, fields: object = {}): Promise<string> {
  const point = { ...HOME, lat: HOME.lat + kmNorth / KM_PER_DEGREE };
  const reply = await author.post('/incidents', {
    clientId: randomUUID(),
    type: 'theft',
    ...point,
    ...fields,
  });
  expect(reply.status).toBe(201);
  return reply.body.id;
}

async function neighborhood(changes?: Partial<AlertPref>) {
  const server = await serverForTest({ startAt: '2026-01-10T23:00:00-06:00' });
  const [author, neighbor] = [await server.person(), await server.person()];
  await savePref(neighbor, changes);
  return { server, author, neighbor, socket: await neighbor.connect() };
}

test('keeps only the block of the centre, and exports it', async () => {
  const { author, neighbor } = await neighborhood();
  const saved = { ...DEFAULT_ALERT_PREF, ...centerAt(HOME) };
  expect((await author.get('/me/alert-pref')).body).toEqual(DEFAULT_ALERT_PREF);
  expect((await neighbor.get('/me/alert-pref')).body).toEqual(saved);
  expect((await neighbor.get('/me/export')).body.alertPref).toEqual(saved);
});

test('refuses settings that are out of range or half given', async () => {
  const { neighbor } = await neighborhood();
  for (const changes of [
    { radiusKm: 11 },
    { centerLng: null },
    { quietStart: '22:00' },
    { timeZone: 'Mars' },
  ]) {
    expect((await savePref(neighbor, changes)).status).toBe(400);
  }
});

test('alerts at 1.5 km, but not at 3 km, for another type or to the author', async () => {
  const { server, author, neighbor, socket } = await neighborhood({ types: ['theft'] });
  const id = await report(author, 1.5, { description: 'A bicycle' });
  await report(author, 3);
  await report(author, 1, { type: 'accident' });
  await report(neighbor, 0);
  await server.settle(socket);
  expect(socket.all('alert')).toMatchObject([{ incident: { id }, silent: false }]);
  const { incident } = await socket.next('alert');
  expect(Object.keys(incident)).toEqual(['id', 'type', 'lat', 'lng', 'occurredAt']);
});

test('is silent in quiet hours', async () => {
  const { author, socket } = await neighborhood({
    quietStart: '22:00',
    quietEnd: '00:30',
    timeZone: 'America/Chicago',
  });
  await report(author, 1);
  expect((await socket.next('alert')).silent).toBe(true);
});

test('is silent for a report over an hour late', async () => {
  const { server, author, socket } = await neighborhood();
  await report(author, 1, { occurredAt: toIso(server.context.now() - 2 * HOUR) });
  expect((await socket.next('alert')).silent).toBe(true);
});

test('a change of settings reaches an open socket', async () => {
  const { server, author, neighbor, socket } = await neighborhood({ enabled: false });
  await report(author, 1);
  await savePref(neighbor, { radiusKm: 5 });
  const id = await report(author, 3);
  await server.settle(socket);
  expect(socket.all('alert')).toMatchObject([{ incident: { id } }]);
});

test('a returning client catches up, but wider settings replay nothing old', async () => {
  const { author, neighbor, server, socket } = await neighborhood();
  await socket.close();
  const id = await report(author, 1);
  await report(author, 3);
  await savePref(neighbor);
  await server.settle();
  expect((await neighbor.connect(socket.cursor)).all('alert')).toMatchObject([{ incident: { id } }]);
  await savePref(neighbor, { radiusKm: 5 });
  expect((await neighbor.connect(socket.cursor)).all('alert')).toEqual([]);
});
