import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '@/test/renderApp';

async function pickTime(time: string, buttonName: string) {
  await renderApp({ initialUrl: '/notifications' });
  fireEvent.press(await screen.findByRole('button', { name: 'Every day at 07:00' }));
  fireEvent.changeText(screen.getByTestId('date-time-picker'), time);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await advanceTime(0);
}

it('keeps a confirmed time', async () => {
  await pickTime('06:45', 'Done');
  expect(screen.getByRole('button', { name: 'Every day at 06:45' })).toBeVisible();
});

it('discards a time when the picker is closed', async () => {
  await pickTime('06:45', 'Close');
  expect(screen.getByRole('button', { name: 'Every day at 07:00' })).toBeVisible();
});
