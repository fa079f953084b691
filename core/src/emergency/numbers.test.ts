import { expect, test } from 'vitest';

import { chooseEmergencyNumber, countryAt } from './country';

test.each([
  ['New York', 40.71, -74.01, 'US', '911', '911'],
  ['London', 51.51, -0.13, 'GB', '999', '999'],
  ['Berlin', 52.52, 13.4, 'DE', '112', '110'],
  ['Sydney', -33.87, 151.21, 'AU', '000', '000'],
  ['Tokyo', 35.68, 139.69, 'JP', '110', '110'],
  ['Santiago', -33.45, -70.67, 'CL', '133', '133'],
  ['São Paulo', -23.55, -46.63, 'BR', '190', '190'],
  ['Beijing', 39.9, 116.4, 'CN', '110', '110'],
  ['Hong Kong', 22.3, 114.17, 'HK', '999', '999'],
  ['Tenerife', 28.46, -16.25, 'ES', '112', '112'],
])('a position in %s gives the local numbers', (_place, lat, lng, country, general, police) => {
  const choice = chooseEmergencyNumber({ gps: countryAt({ lat, lng }), sim: 'NZ', locale: 'NZ' });
  expect(choice).toEqual({ country, general, police, source: 'gps', confirmed: true });
});

test('without a country from GPS, the SIM decides, then the locale', () => {
  const gps = countryAt({ lat: 30, lng: -40 });
  expect(chooseEmergencyNumber({ gps, sim: 'gb', locale: 'US' }).general).toBe('999');
  expect(chooseEmergencyNumber({ gps, locale: 'US' }).general).toBe('911');
});

test('an unknown or unlisted country gives 112, unconfirmed', () => {
  const fallback = { general: '112', confirmed: false };
  expect(chooseEmergencyNumber({})).toMatchObject(fallback);
  expect(chooseEmergencyNumber({ gps: 'GN', sim: 'US' })).toMatchObject(fallback);
  expect(chooseEmergencyNumber({ gps: countryAt({ lat: 18.03, lng: -63.05 }) })).toMatchObject(fallback);
});
