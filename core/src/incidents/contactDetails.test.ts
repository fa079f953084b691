import { expect, test } from 'vitest';

import { hasContactDetails } from './contactDetails';

test.each([
  'call 612 345 678',
  '０９０－１２３４－５６７８',
  'tel612345678',
  'ana＠example.org',
  'пишите иван@почта.рф',
  'ana (at) example.org',
  '+1 (415) 555-0132',
  '06.12.34.56.78',
  '06 12 34 56 78',
  '612.345.678',
  '555-0132',
  '+49 30 901820',
  '11 91234-5678',
  '8 (912) 345-67-89',
  'at 22:30 call 612345678',
])('refuses "%s"', (text) => {
  expect(hasContactDetails(text)).toBe(true);
});

test.each([
  '',
  '22.30 - 23.15 Uhr am 03.01.2027',
  '1200-1400 block',
  'I called 112',
  'I called 911 at 10:45',
  '2027-01-03 22:30',
  '03/01/2027 22.30-23.15',
  'a car worth $12,500,000',
  '15.000.000 pesos',
  'Calle 45 #12-30',
  'Main St 1234, 28013 Madrid',
  'seen @ 5.30pm',
  'plate 1234 BCD',
  'winter 2026-2027',
])('accepts "%s"', (text) => {
  expect(hasContactDetails(text)).toBe(false);
});

test('seven bare digits are a phone number only where people dial them', () => {
  expect(hasContactDetails('5550132', 'us')).toBe(true);
  expect(hasContactDetails('case 5550132', 'ES')).toBe(false);
});
