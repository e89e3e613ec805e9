import { screen } from '@testing-library/react-native';
import { createTestDevice } from '@/test/createTestDevice';
import { launchApp, renderApp } from '@/test/renderApp';

it('shows the crash screen when the saved places cannot be read', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const device = await createTestDevice();
  await device.services.database.execAsync('DROP TABLE saved_places');
  await launchApp(device);
  expect(await screen.findByText('Something went wrong')).toBeVisible();
  consoleError.mockRestore();
});

it.each(['/unknown', '/place/000000'])('leads from the invalid link %s to Today', async (initialUrl) => {
  await renderApp({ initialUrl });
  expect(await screen.findByRole('heading', { name: 'Bologna' })).toBeVisible();
});
