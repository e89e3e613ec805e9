import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Waits for each named button in turn and presses it. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(await screen.findByRole('button', { name }));
    await advanceTime(0);
  }
}
