import { expect, test } from './support/fixtures';
import { DOWNTOWN, northOf } from './support/phone';
test('map look', async ({ person }) => {
  const { page, api } = await person();
  page.on('console', (m) => console.log(m.text().slice(0,200)));
  page.context().on('response', (r) => /mvt/.test(r.url()) && console.log(r.url(), r.status(), r.headers()['content-length']));
  await expect(page.getByText(/No reports/)).toBeVisible();
  await api.post('/incidents', { clientId: 'c', type: 'theft', ...northOf(DOWNTOWN, 300) });
  await page.emulateMedia({ colorScheme: 'light' });
  await page.waitForTimeout(6000);
  await page.screenshot({path:'/tmp/mapshots/s.png'});
});
