import { BlockList, isIP } from 'node:net';
import { networkInterfaces } from 'node:os';

import type { Language } from '@safety/core/languages';
import { SECOND } from '@safety/core/time';
import { createTransport } from 'nodemailer';

import type { Config } from '../config';
import type { Context } from '../context';
import { Refusal } from '../http/errors';
import { codeMessages } from './codeMessages';
import type { Channel, Destination } from './destination';
import { sendSms } from './smpp';

const SEND_TIMEOUT = 10 * SECOND;

const localRanges = new BlockList();
for (const range of [
  '127.0.0.0/8',
  '10.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '169.254.0.0/16',
  '100.64.0.0/10',
]) {
  const [network = '', prefix] = range.split('/');
  localRanges.addSubnet(network, Number(prefix));
}
localRanges.addAddress('::1', 'ipv6');
localRanges.addSubnet('fc00::', 7, 'ipv6');
localRanges.addSubnet('fe80::', 10, 'ipv6');

function listensLocally(host: string): boolean {
  if (host === 'localhost') return true;
  if (host !== '0.0.0.0' && host !== '::') return localRanges.check(host, isIP(host) === 6 ? 'ipv6' : 'ipv4');
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .every(({ address, family }) => (host === '0.0.0.0' && family === 'IPv6') || listensLocally(address));
}

/** Only a server with no sender, and no sign of being public, prints codes. */
export function printsCodes(config: Config): boolean {
  const configured = config.SMTP_URL ?? config.SMPP_URL ?? config.PUBLIC_URL ?? config.TRUSTED_PROXIES;
  return !configured && listensLocally(config.HOST);
}

export function workingChannels(config: Config): Channel[] {
  const urls = { email: config.SMTP_URL, sms: config.SMPP_URL };
  return (['email', 'sms'] as const).filter((channel) => urls[channel] ?? printsCodes(config));
}

async function sendMail(config: Config, to: string, message: { subject: string; text: string }) {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SEND_TIMEOUT,
    greetingTimeout: SEND_TIMEOUT,
    socketTimeout: SEND_TIMEOUT,
  });
  await transport.sendMail({ from: config.MAIL_FROM, to: { name: '', address: to }, ...message });
}

export async function deliverCode(
  { config, print, log }: Context,
  { channel, address }: Destination,
  { code, language }: { code: string; language: Language },
): Promise<void> {
  if (printsCodes(config)) return print(`sign-in code for ${address}: ${code}`);
  const { subject, text } = codeMessages[language];
  try {
    if (channel === 'email') await sendMail(config, address, { subject, text: text(code) });
    else await sendSms(config, address, text(code), SEND_TIMEOUT);
  } catch (err) {
    log.error({ err, channel }, 'could not send a sign-in code');
    throw new Refusal(503, 'code_not_sent', 'The code could not be sent. Try again shortly.');
  }
}
