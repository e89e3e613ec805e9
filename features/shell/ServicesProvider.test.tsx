import { fireEvent, render, screen } from '@testing-library/react-native';
import { hideAsync } from 'expo-splash-screen';
import { Text } from 'react-native';
import { createServicesLoader } from '@/services/servicesLoader';
import { createTestDevice } from '@/test/createTestDevice';
import { ServicesProvider } from './ServicesProvider';

jest.mock('expo-splash-screen', () => ({ hideAsync: jest.fn() }));

async function renderFailedStart() {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { services } = await createTestDevice();
  const createServices = jest.fn().mockRejectedValueOnce(new Error('Disk full')).mockResolvedValue(services);
  render(
    <ServicesProvider loadServices={createServicesLoader(createServices)}>
      <Text>Started</Text>
    </ServicesProvider>,
  );
  await screen.findByText('Something went wrong');
}

it('hides the splash screen when the services fail to load', async () => {
  await renderFailedStart();
  expect(hideAsync).toHaveBeenCalled();
});

it('starts the app when a retry succeeds', async () => {
  await renderFailedStart();
  fireEvent.press(screen.getByRole('button'));
  expect(await screen.findByText('Started')).toBeVisible();
});

it('creates the services once for concurrent callers', async () => {
  const createServices = jest.fn().mockResolvedValue({});
  const loadServices = createServicesLoader(createServices);
  await Promise.all([loadServices(), loadServices()]);
  expect(createServices).toHaveBeenCalledTimes(1);
});
