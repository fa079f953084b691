import { listen, phone } from './phone';

const { fetch: hostFetch, WebSocket: HostWebSocket } = globalThis.host;

/** The phone's `fetch`, with a signal that can fail. */
export async function phoneFetch(url, init = {}) {
  const request = { method: init.method ?? 'GET', path: url.replace(/^\w+:\/\/[^/]+/, ''), body: init.body };
  const fault = phone.online ? await phone.interfere?.(request) : 'drop request';
  if (fault === 'drop request') throw new TypeError('Network request failed');
  phone.requests.push(request);
  if (fault?.status) {
    return { status: fault.status, headers: new Map(), text: async () => JSON.stringify(fault.body) };
  }
  const response = await hostFetch(url, init);
  if (fault === 'drop reply') throw new TypeError('Network request failed');
  return response;
}

export class PhoneWebSocket extends HostWebSocket {
  constructor(url) {
    super(url);
    const cutIfOffline = () => phone.online || this.terminate();
    const subscriptions = [listen('network', cutIfOffline), listen('kill', () => this.terminate())];
    listen('kill', () => (this.onclose = this.onmessage = null));
    this.on('error', () => {});
    this.on('close', () => subscriptions.forEach(({ remove }) => remove()));
    cutIfOffline();
  }
}
