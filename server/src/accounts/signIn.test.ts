import { MINUTE } from '@safety/core/time';
import { describe, expect, test } from 'vitest';

import { TestClient } from '../testing/client';
import { serverForTest } from '../testing/serverForTest';
import { readDestination } from './destination';

const destination = 'neighbor@example.org';
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function withCode(options?) {
  const server = await serverForTest(options);
  await server.anonymous.post('/auth/code', { destination });
  const verify = (code) => server.anonymous.post('/auth/verify', { destination, code });
  return { server, verify, code: server.lastCode() };
}

test('a code signs in once, and neither it nor the token is stored or logged', async () => {
  const { server, verify, code } = await withCode();
  expect(server.printed).toEqual([`sign-in code for ${destination}: ${code}`]);
  const [stored] = await server.context.db.selectFrom('signInCodes').selectAll().execute();
  expect(stored.codeHash).not.toContain(code);

  const replies = await Promise.all([verify(code), verify(code)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  const { token, user } = replies.find(({ status }) => status === 200).body;
  expect((await new TestClient(server.url, token).get('/me')).body).toEqual(user);

  const sessions = await server.context.db.selectFrom('sessions').selectAll().execute();
  expect(JSON.stringify([sessions, server.logged])).not.toContain(token);
  expect(server.logged.join()).not.toContain(destination);
});

test('a code is read as pasted', async () => {
  const { verify, code } = await withCode();
  expect((await verify(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).status).toBe(200);
});

test('a code lasts ten minutes', async () => {
  const { server, verify, code } = await withCode();
  server.advanceClock(10 * MINUTE);
  expect((await verify(code)).body.code).toBe('code_expired');
});

test('a code takes five tries, also when they come at once', async () => {
  const { verify, code } = await withCode();
  const replies = await Promise.all(Array.from({ length: 8 }, () => verify(otherThan(code))));
  expect(replies.filter(({ body }) => body.code === 'code_wrong')).toHaveLength(5);
  expect((await verify(code)).body.code).toBe('code_expired');
});

test('the first code still works when it arrives after a resend', async () => {
  const { server, verify, code } = await withCode();
  await server.anonymous.post('/auth/code', { destination });
  expect((await verify(code)).status).toBe(200);
});

test('sending is limited for each destination, whatever its spelling', async () => {
  const server = await serverForTest();
  const ask = (to) => server.anonymous.post('/auth/code', { destination: to });
  for (let sent = 0; sent < 5; sent++) expect((await ask(destination)).status).toBe(204);
  const refused = await ask(destination.toUpperCase());
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(3000);
  expect((await ask('other@example.org')).status).toBe(204);
  server.advanceClock(60 * MINUTE);
  expect((await ask(destination)).status).toBe(204);
});

test('signing out revokes the token and closes its socket, and no other', async () => {
  const server = await serverForTest();
  const [phone, tablet] = [await server.person('', destination), await server.person('', destination)];
  const [phoneSocket, tabletSocket] = [await phone.connect(), await tablet.connect()];
  await phone.post('/auth/sign-out');
  expect(await phoneSocket.closed).toBe(4401);
  expect((await phone.get('/me')).status).toBe(401);
  expect((await tabletSocket.request({ type: 'ping' })).type).toBe('ack');
});

describe('case 18: one person is one account', () => {
  test.each([
    ['+5491123456789', 'AR', ['+54 9 11 2345-6789', '+54 11 2345 6789', '011 15 2345-6789', '11 2345 6789']],
    ['+34612345678', 'ES', ['612 34 56 78', '0034612345678', '34612345678', '\u202a+34 612 345 678\u202c']],
    ['+525512345678', 'MX', ['55 1234 5678', '+52 1 55 1234 5678']],
    ['+5511987654321', 'BR', ['(11) 98765-4321', '+55 11 8765-4321']],
    ['+819012345678', 'JP', ['０９０－１２３４－５６７８', '+81 (0)90 1234 5678']],
    ['+79123456789', 'RU', ['8 (912) 345-67-89', '+7 912 345 67 89']],
    ['ana@example.org', undefined, [' Ana@Example.ORG ', 'ana＠example.org', 'Ana <ana@example.org>']],
    ['anaruiz@gmail.com', undefined, ['Ana.Ruiz+safety@googlemail.com']],
  ])('%s', (address, country, spellings) => {
    for (const typed of spellings)
      expect(readDestination({ destination: typed, country }).address).toBe(address);
  });

  test.each(['612345678', '12', 'ana@', 'ana@example', 'a@b.org\r\nbcc: c@d.org'])('refuses %j', (typed) => {
    expect(() => readDestination({ destination: typed })).toThrow(/That is not/);
  });
});
