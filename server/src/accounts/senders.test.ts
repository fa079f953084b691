import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { LANGUAGES } from '@safety/core/languages';
import smpp from 'smpp';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { readConfig } from '../config';
import { serverForTest } from '../testing/serverForTest';
import { codeMessages } from './codeMessages';
import { printsCodes } from './senders';

async function smsGateway() {
  const messages = [];
  const gateway = smpp.createServer((session) => {
    session.on('error', () => {});
    session.on('bind_transmitter', (pdu) =>
      session.send(pdu.response({ command_status: pdu.password === 'p@ss' ? 0 : smpp.ESME_RBINDFAIL })),
    );
    session.on('submit_sm', (pdu) => {
      messages.push(pdu);
      session.send(pdu.response());
    });
    session.on('unbind', (pdu) => session.send(pdu.response()));
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void gateway.close());
  return { messages, host: `127.0.0.1:${gateway.address().port}` };
}

test('a code goes out over SMTP, and SMS is then not offered', async () => {
  const mails = [];
  const mailServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
  });
  await once(mailServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => mailServer.close());
  const SMTP_URL = `smtp://127.0.0.1:${mailServer.server.address().port}`;
  const { anonymous, printed } = await serverForTest({ env: { SMTP_URL, MAIL_FROM: 'codes@example.org' } });

  const destination = 'ana@example.org';
  expect((await anonymous.post('/auth/code', { destination })).status).toBe(204);
  expect(mails[0].to).toEqual([destination]);
  const [, code] = /(\d{6}) is your/.exec(mails[0].raw);
  expect((await anonymous.post('/auth/verify', { destination, code })).status).toBe(200);
  expect(printed).toEqual([]);
  expect((await anonymous.get('/config')).body.channels).toEqual(['email']);
  expect((await anonymous.post('/auth/code', { destination: '+34612345678' })).body.code).toBe(
    'sms_unavailable',
  );
});

test("a code goes out over SMPP in the person's language", async () => {
  const { messages, host } = await smsGateway();
  const { anonymous } = await serverForTest({
    env: { SMPP_URL: `smpp://city:p%40ss@${host}`, SMS_FROM: 'Safety' },
  });
  const target = { destination: '090 1234 5678', country: 'JP', language: 'ja' };
  expect((await anonymous.post('/auth/code', target)).status).toBe(204);
  expect(messages[0]).toMatchObject({ destination_addr: '819012345678', source_addr: 'Safety' });
  const code = messages[0].short_message.message.slice(0, 6);
  expect(messages[0].short_message.message).toBe(codeMessages.ja.text(code));
  expect((await anonymous.post('/auth/verify', { ...target, code })).body.user.language).toBe('ja');
});

test('a gateway that refuses is reported, not hidden', async () => {
  const { host } = await smsGateway();
  const { anonymous } = await serverForTest({
    env: { SMPP_URL: `smpp://city:wrong@${host}`, SMS_FROM: 'Safety' },
  });
  const reply = await anonymous.post('/auth/code', { destination: '+34612345678' });
  expect([reply.status, reply.body.code]).toEqual([503, 'code_not_sent']);
});

test.each(LANGUAGES)('the %s message fits one SMS', (language) => {
  expect(codeMessages[language].text('123456').length).toBeLessThanOrEqual(70);
});

test.each([
  [{}, true],
  [{ HOST: '192.168.1.20' }, true],
  [{ HOST: '203.0.113.5' }, false],
  [{ HOST: 'safety.example.org' }, false],
  [{ PUBLIC_URL: 'https://safety.example.org' }, false],
  [{ TRUSTED_PROXIES: '127.0.0.1' }, false],
])('with %j, printing codes is %s', (env, prints) => {
  expect(printsCodes(readConfig(env))).toBe(prints);
});
