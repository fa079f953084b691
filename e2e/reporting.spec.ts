import { expect, test } from './support/fixtures';
import { DOWNTOWN, button } from './support/phone';

const ownReports = async (api) => (await api.get('/me/incidents')).body.incidents;

test('holding a tile sends it in two touches, and Undo takes it back', async ({ person }) => {
  const { page, api } = await person();
  await expect(page.getByText(/No reports/)).toBeVisible();
  await button(page, 'Report').click();
  await button(page, 'Accident').click({ delay: 1500 });
  await expect(page.getByText('Report sent')).toBeVisible();
  expect(await ownReports(api)).toMatchObject([{ type: 'accident' }]);
  await button(page, 'Undo').click();
  await expect.poll(() => ownReports(api)).toEqual([]);
});

test('acceptance 4: the third dismissal shows a report as disputed', async ({ person, server }) => {
  const report = { clientId: 'a', type: 'theft', ...DOWNTOWN };
  const { id } = (await (await server.person()).post('/incidents', report)).body;
  for (const voter of [await server.person(), await server.person()]) {
    await voter.post(`/incidents/${id}/vote`, { value: 'dismiss' });
  }
  const { page } = await person({ path: `/incident/${id}` });
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await button(page, 'Dismiss').click();
  await expect(page.getByText('Disputed', { exact: true }).last()).toBeVisible();
});

test('without location, a point tapped on the map becomes the alert area', async ({ person }) => {
  const { page, api } = await person({ at: null });
  await button(page, 'Choose a point').click();
  await expect(page.getByText('A fixed point')).toBeVisible();
  await expect(async () => {
    await page.locator('canvas').last().click();
    await expect
      .poll(async () => (await api.get('/me/alert-pref')).body, { timeout: 4000 })
      .toMatchObject({ enabled: true, centerLat: expect.any(Number) });
  }).toPass({ timeout: 60_000 });
});
