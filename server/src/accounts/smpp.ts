import smpp, { type Pdu } from 'smpp';

import type { Config } from '../config';

const INTERNATIONAL = 1;
const ALPHANUMERIC = 5;
const E164 = 1;

function sourceAddress(from: string) {
  if (!/^\+?\d+$/.test(from)) return { source_addr: from, source_addr_ton: ALPHANUMERIC };
  if (!from.startsWith('+')) return { source_addr: from };
  return { source_addr: from.slice(1), source_addr_ton: INTERNATIONAL, source_addr_npi: E164 };
}

/** One bind for each message: codes are rare, and a held session would need its own keep-alive. */
export function sendSms(config: Config, to: string, text: string, timeoutMs: number): Promise<void> {
  const gateway = new URL(config.SMPP_URL ?? '');
  const session = smpp.connect({
    host: gateway.hostname,
    port: Number(gateway.port) || undefined,
    tls: gateway.protocol === 'ssmpp:',
  });
  const deadline = setTimeout(() => session.destroy(), timeoutMs);

  return new Promise((resolve, reject) => {
    const ifAccepted = (next: () => void) => (reply: Pdu) => {
      if (reply.command_status === 0) return next();
      reject(Object.assign(new Error('The SMS gateway refused.'), { code: `SMPP_${reply.command_status}` }));
      session.destroy();
    };
    const finish = () => {
      resolve();
      session.unbind(() => session.destroy());
    };
    const message = {
      ...sourceAddress(config.SMS_FROM ?? ''),
      destination_addr: to.slice(1),
      dest_addr_ton: INTERNATIONAL,
      dest_addr_npi: E164,
      short_message: text,
    };
    const login = {
      system_id: decodeURIComponent(gateway.username),
      password: decodeURIComponent(gateway.password),
    };

    session.on('error', reject);
    session.on('close', () => {
      clearTimeout(deadline);
      reject(new Error('The SMS gateway closed the connection.'));
    });
    session.on('connect', () =>
      session.bind_transmitter(
        login,
        ifAccepted(() => session.submit_sm(message, ifAccepted(finish))),
      ),
    );
  });
}
