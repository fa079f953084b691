import { expect, test } from 'vitest';

import { serverForTest } from '../testing/serverForTest';

const gone = (incidentId) => ({ type: 'incidentGone', incidentId });
const idsSeenBy = (socket) => socket.all('incidentGone').map(({ incidentId }) => incidentId);

test("a user's frames arrive once and in order, live or on return, and reach nobody else", async () => {
  const server = await serverForTest();
  const [person, other] = [await server.person(), await server.person()];
  const tell = (id) =>
    server.context.feed.write(async (_tx, publish) => publish.toUsers([person.id], gone(id)));
  const [first, bystander] = [await person.connect(), await other.connect()];
  await tell('a');
  const { cursor } = await first.next('incidentGone');
  await first.close();
  await tell('b');
  await tell('c');
  const second = await person.connect(cursor);
  await tell('d');
  await server.settle(second, bystander);
  expect([idsSeenBy(second), idsSeenBy(bystander)]).toEqual([['b', 'c', 'd'], []]);
});

test('a transaction that fails publishes nothing', async () => {
  const server = await serverForTest();
  const person = await server.person();
  const socket = await person.connect();
  const failing = server.context.feed.write(async (_tx, publish) => {
    publish.toUsers([person.id], gone('a'));
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');
  await server.settle(socket);
  expect(idsSeenBy(socket)).toEqual([]);
});
