import { EventEmitter } from 'node:events';

const fresh = () => ({
  storage: new Map(),
  keychain: new Map(),
  /** File address to bytes. */
  files: new Map(),
  languages: ['en-US'],
  timeZone: 'America/Chicago',
  online: true,
  /** Return 'drop request', 'drop reply' or `{ status, body }` to interfere with one HTTP call. */
  interfere: undefined,
  /** Every HTTP call that left the phone. */
  requests: [],
  locationPermission: 'granted',
  /** `{ lat, lng, accuracyM?, at?, speed? }`. With null, asking for a position never returns. */
  position: { lat: 41.882, lng: -87.6278 },
  events: new EventEmitter().setMaxListeners(0),
});

/** The state behind the native mocks. It is global, so it outlives the app's modules as a phone would. */
export const phone = (globalThis.phone ??= fresh());

export const server = globalThis.host.server;

export function resetPhone() {
  Object.assign(phone, fresh());
}

export function setOnline(online) {
  phone.online = online;
  phone.events.emit('network');
}

export function moveTo(position) {
  phone.position = position;
  phone.events.emit('position');
}

export function setForeground(inForeground) {
  phone.events.emit('appState', inForeground ? 'active' : 'background');
}

export function listen(event, listener) {
  const { events } = phone;
  events.on(event, listener);
  return { remove: () => void events.off(event, listener) };
}
