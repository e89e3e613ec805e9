import { act, fireEvent } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { createFakeWidget } from '@/dev/createFakeWidget';
import { WIDGET_URL } from '@/services/widget/HomeWidget';
import { createTestDevice } from '@/test/createTestDevice';
import { PLACE_IDS } from '@/test/placeIds';
import { advanceTime, launchApp, renderApp } from '@/test/renderApp';

describe('the Widget screen', () => {
  async function pressAddOnAndroid(isPromptSupported: boolean) {
    const device = await createTestDevice();
    const requestPin = jest.fn(async () => isPromptSupported);
    device.services.homeWidget = { ...createFakeWidget('android'), requestPin };
    await launchApp(device, '/widget');
    fireEvent.press(await screen.findByRole('button', { name: 'Add the widget' }));
    await advanceTime(0);
    return requestPin;
  }

  it('opens from Settings and previews the current entry', async () => {
    await renderApp({ initialUrl: '/settings' });
    fireEvent.press(await screen.findByText('Widget'));
    expect(await screen.findByRole('img', { name: /^Bologna\. .* 08:00, clear, 17°/ })).toBeVisible();
  });

  it('previews the message when the forecast request fails', async () => {
    await renderApp({ initialUrl: '/widget', routes: { 'GET /forecast': () => undefined } });
    expect(await screen.findByText('Open the app for a fresh forecast')).toBeVisible();
  });

  it('has steps and no button on iOS', async () => {
    await renderApp({ initialUrl: '/widget' });
    expect(await screen.findByText('Search for Copriti and tap “Add Widget”.')).toBeVisible();
    expect(screen.queryByText('Add the widget')).toBeNull();
  });

  it('opens the prompt of the Android launcher', async () => {
    expect(await pressAddOnAndroid(true)).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(/Follow the three steps/)).toBeNull();
  });

  it('points to the steps when the launcher has no prompt', async () => {
    await pressAddOnAndroid(false);
    expect(screen.getByText(/Follow the three steps/)).toBeOnTheScreen();
  });
});

describe('a tap on the widget', () => {
  const widgetPath = `/${new URL(WIDGET_URL).host}`;
  const options = {
    placeIds: [PLACE_IDS.bologna, PLACE_IDS.roma],
    settings: { selectedPlaceId: PLACE_IDS.roma },
  };

  async function expectTodayForBologna() {
    expect(await screen.findByText('Bologna')).toBeVisible();
    expect(await screen.findByTestId('advice-sentence')).toBeVisible();
    expect(router.canDismiss()).toBe(false);
  }

  it('starts a closed app on Today for the primary town', async () => {
    await renderApp({ ...options, initialUrl: widgetPath });
    await expectTodayForBologna();
  });

  it('returns from a screen above another tab to Today for the primary town', async () => {
    await renderApp({ ...options, initialUrl: '/settings' });
    fireEvent.press(await screen.findByText('Notifications'));
    act(() => router.navigate(widgetPath as Href));
    await expectTodayForBologna();
  });
});
