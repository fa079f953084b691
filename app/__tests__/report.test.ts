import { openApp, press, screen, signInAs, type, ui } from './support/app';
import { phone, setOnline } from './support/phone';

const reportsOf = async (person) => (await person.get('/me/incidents')).body.incidents;

async function sendTheft() {
  await openApp('/report');
  await press('Theft');
  await screen.findByText(/Neighbors see only the/);
  await press('Send');
}

test('with a good fix, a type and Send are enough, and the exact point stays on the phone', async () => {
  const person = await signInAs();
  await sendTheft();
  await screen.findByText('Report sent');
  expect(await reportsOf(person)).toMatchObject([{ type: 'theft' }]);
  expect(JSON.stringify(phone.requests)).not.toContain(`${phone.position.lng},`);
});

test('a report made offline survives a restart and arrives once', async () => {
  const person = await signInAs();
  setOnline(false);
  await sendTheft();
  await screen.findByText('Saved on this phone');
  await ui.waitFor(() => expect(phone.storage.get(`${person.id}/outbox`)).toContain('theft'));

  setOnline(true);
  await openApp();
  await screen.findByText('Report sent');
  expect(await reportsOf(person)).toHaveLength(1);
});

test('Undo removes a report whose reply was lost', async () => {
  const person = await signInAs();
  phone.interfere = () => 'drop reply';
  await sendTheft();
  await ui.waitFor(async () => expect(await reportsOf(person)).toHaveLength(1));
  await press('Undo');
  await screen.findByText('Report withdrawn');
  phone.interfere = undefined;
  await ui.waitFor(async () => expect(await reportsOf(person)).toHaveLength(0));
});

test('contact details are refused beside the field, and the text is kept', async () => {
  const person = await signInAs();
  await openApp('/report');
  await press('Theft');
  await type('Description (optional)', 'Write to ana@example.com');
  await press('Send');
  await screen.findByText(/Remove phone numbers/);
  expect(screen.getByDisplayValue('Write to ana@example.com')).toBeTruthy();
  expect(await reportsOf(person)).toHaveLength(0);
});
