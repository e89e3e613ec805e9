import { MINUTE_MS } from '@copriti/core/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButtons } from '@/test/pressButtons';
import { advanceTime, renderApp } from '@/test/renderApp';

/** Lets the device subscribe, then erases its record. Returns the handler of the DELETE request. */
async function eraseRecord(responseStatus: number) {
  const deleteSubscription = jest.fn(() => new Response(null, { status: responseStatus }));
  const routes = {
    'PUT /subscription': () => new Response(null, { status: 204 }),
    'DELETE /subscription': deleteSubscription,
  };
  await renderApp({ initialUrl: '/data', pushPermission: 'granted', routes });
  await screen.findByRole('heading', { name: 'Privacy and sources' });
  await advanceTime(MINUTE_MS);
  await pressButtons('Erase my server data', 'Erase');
  return deleteSubscription;
}

it('erases the server’s record', async () => {
  const deleteSubscription = await eraseRecord(204);
  expect(await screen.findByText('Done: the server has forgotten this phone.')).toBeOnTheScreen();
  expect(deleteSubscription).toHaveBeenCalled();
});

it('says so when the record could not be erased', async () => {
  await eraseRecord(503);
  expect(await screen.findByText(/^The server isn’t answering/)).toBeOnTheScreen();
});

it('credits a source with its licence', async () => {
  await renderApp({ initialUrl: '/data' });
  fireEvent.press(await screen.findByRole('radio', { name: 'Sources' }));
  expect(screen.getByRole('link', { name: /^Radar-DPC, CC BY-SA 4\.0 · / })).toBeVisible();
});
