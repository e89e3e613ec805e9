import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { ServicesContext } from '@/contexts/ServicesContext';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './createTestDevice';

/** Advances the clock, and runs the timers and promises that become due. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app on `device`, at `initialUrl`. */
export async function launchApp({ services }: TestDevice, initialUrl = '/') {
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
}

/** Starts the whole app on a new device. */
export async function renderApp({
  initialUrl,
  ...options
}: TestDeviceOptions & { initialUrl?: string } = {}) {
  const device = await createTestDevice(options);
  await launchApp(device, initialUrl);
  return device;
}
