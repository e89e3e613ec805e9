import { MINUTE_MS } from '@copriti/core/time';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { TestDevice } from '@/test/createTestDevice';
import { pressButtonTwice } from '@/test/pressButtons';
import { advanceTime, launchApp, renderApp } from '@/test/renderApp';

// jest-expo's mock of the native module returns no id.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const MESSAGE = 'Please add the pollen count';
const acceptRequest = () => ({ status: 'accepted' });
const refuseRequest = () => new Response(null, { status: 503 });

async function openForm(respond: () => unknown = acceptRequest) {
  const handleRequest = jest.fn((_request: Request) => respond());
  const device = await renderApp({ initialUrl: '/feedback', routes: { 'POST /feedback': handleRequest } });
  await screen.findByLabelText('Message');
  return { device, handleRequest };
}

async function typeText(label: string, text: string) {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(10);
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}

async function sendMessage() {
  await typeText('Message', MESSAGE);
  await pressButton('Send');
}

async function setOnline(device: TestDevice, isOnline: boolean) {
  act(() => device.network.setOnline(isOnline));
  await advanceTime(100);
}

async function reconnectDevice(device: TestDevice, reconnectCount: number) {
  for (let index = 0; index < reconnectCount; index++) {
    await setOnline(device, false);
    await setOnline(device, true);
  }
}

function findRow(status: string) {
  return screen.findByLabelText(`An idea · 15 April, ${status}: ${MESSAGE}`);
}

describe('form', () => {
  it('posts one message for a double tap on Send', async () => {
    const { handleRequest } = await openForm();
    await typeText('Message', MESSAGE);
    await pressButtonTwice('Send');
    await advanceTime(100);
    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  it('posts only the type, the trimmed message and the email', async () => {
    const { handleRequest } = await openForm();
    await pressButton('What is it about, An idea');
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'A problem', 1);
    await typeText('Message', ` ${MESSAGE}\n`);
    await typeText('E-mail (optional)', 'maria@example.it ');
    await pressButton('Send');
    expect(await handleRequest.mock.calls[0]?.[0].json()).toEqual({
      type: 'problem',
      message: MESSAGE,
      email: 'maria@example.it',
    });
  });

  it('confirms a sent message', async () => {
    await openForm();
    await sendMessage();
    expect(screen.getByText('Sent. Thank you, love!')).toBeOnTheScreen();
    expect(await findRow('Sent')).toBeVisible();
  });

  it('clears the field after sending', async () => {
    await openForm();
    await sendMessage();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('reports a short message only after the field loses focus', async () => {
    await openForm();
    await typeText('Message', 'Ciao');
    expect(screen.queryByRole('alert')).toBeNull();
    fireEvent(screen.getByLabelText('Message'), 'blur');
    expect(screen.getByRole('alert')).toHaveTextContent(/at least 10 characters/);
  });

  it('reports a long message while typing, without truncating it', async () => {
    await openForm();
    await typeText('Message', '🌧'.repeat(2001));
    expect(screen.getByText('2001 / 2000')).toBeVisible();
    expect(screen.getByRole('alert')).toHaveTextContent(/2000 characters at most/);
  });

  it('does not send with an invalid email', async () => {
    const { handleRequest } = await openForm();
    await typeText('E-mail (optional)', 'maria@');
    await sendMessage();
    expect(screen.getByRole('alert')).toHaveTextContent(/Check the address/);
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('keeps the draft after leaving the screen', async () => {
    await openForm();
    await typeText('Message', MESSAGE);
    await pressButton('Back');
    act(() => router.push('/feedback'));
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });

  it('keeps the text when the message cannot be stored', async () => {
    const { device } = await openForm();
    await device.services.database.execAsync('PRAGMA query_only = ON');
    await sendMessage();
    expect(screen.getByText('I couldn’t save that. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });
});

describe('queue', () => {
  it('sends a message queued offline after a restart on another screen', async () => {
    const { device, handleRequest } = await openForm();
    await setOnline(device, false);
    await sendMessage();
    screen.unmount();
    await launchApp(device);
    await setOnline(device, true);
    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  it('does not count an attempt during which the connection drops', async () => {
    const { device, handleRequest } = await openForm(() => device.network.setOnline(false));
    await sendMessage();
    await reconnectDevice(device, 3);
    expect(handleRequest).toHaveBeenCalledTimes(4);
    expect(await findRow('Queued')).toBeVisible();
  });

  it('marks a message failed after 3 online attempts', async () => {
    const { device, handleRequest } = await openForm(refuseRequest);
    await sendMessage();
    await reconnectDevice(device, 4);
    expect(handleRequest).toHaveBeenCalledTimes(3);
    expect(await findRow('Not sent')).toBeVisible();
  });

  it('sends a failed message again under the same idempotency key', async () => {
    const { device, handleRequest } = await openForm(refuseRequest);
    await sendMessage();
    await reconnectDevice(device, 2);
    handleRequest.mockImplementation(acceptRequest);
    await pressButton('Send again');
    const keys = handleRequest.mock.calls.map(([request]) => request.headers.get('Idempotency-Key'));
    expect([...new Set(keys)]).toEqual([expect.any(String)]);
    expect(await findRow('Sent')).toBeVisible();
  });

  it('retries a refused message after 5 minutes online', async () => {
    const { handleRequest } = await openForm();
    handleRequest.mockImplementationOnce(refuseRequest);
    await sendMessage();
    await advanceTime(5 * MINUTE_MS);
    expect(await findRow('Sent')).toBeVisible();
  });

  it('keeps a message queued when a captive portal answers 200', async () => {
    await openForm(() => new Response('<html>Sign in</html>'));
    await sendMessage();
    expect(await findRow('Queued')).toBeVisible();
  });

  it('starts no second request while one is in flight', async () => {
    const { device, handleRequest } = await openForm(() => new Promise(() => {}));
    await sendMessage();
    await reconnectDevice(device, 1);
    expect(handleRequest).toHaveBeenCalledTimes(1);
    expect(await findRow('Sending')).toBeVisible();
  });
});
