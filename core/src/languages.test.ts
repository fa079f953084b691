import { expect, test } from 'vitest';

import { pickLanguage } from './languages';

test.each([
  [['es-MX'], 'es-419'],
  [['es-US'], 'es-419'],
  [['es-ES'], 'es'],
  [['pt-BR'], 'pt'],
  [['ca-ES-valencia'], 'ca'],
  [['zh-Hant-TW'], 'zh'],
  [['eu', 'es-ES'], 'es'],
  [['ko'], 'en'],
])('case 19: a device set to %j gets %s', (preferred, language) => {
  expect(pickLanguage(preferred)).toBe(language);
});
