import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { EMERGENCY_NUMBERS } from './numbers';

const metadata = readFileSync(
  join(process.env.TEST_DATA_DIR ?? '', 'emergency/ShortNumberMetadata.xml'),
  'utf8',
);

function emergencyPattern(country: string): RegExp {
  const territory = new RegExp(`<territory id="${country}".*?</territory>`, 's').exec(metadata)?.[0] ?? '';
  const pattern = /<emergency>.*?<nationalNumberPattern>(.*?)<\//s.exec(territory)?.[1] ?? '';
  return new RegExp(`^(?:${pattern.replace(/\s/g, '')})$`);
}

test.each([...EMERGENCY_NUMBERS])(
  'libphonenumber accepts the numbers of %s',
  (country, { general, police }) => {
    expect(general).toMatch(emergencyPattern(country));
    expect(police).toMatch(emergencyPattern(country));
  },
);

test('the check refuses a number that a country does not use', () => {
  expect('112').not.toMatch(emergencyPattern('JP'));
});
