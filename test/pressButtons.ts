import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Waits for each named button in turn and presses it. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(await screen.findByRole('button', { name }));
    await advanceTime(0);
  }
}

/** Both presses arrive before the next render, as they do when the JavaScript thread is busy. */
export async function pressButtonTwice(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
