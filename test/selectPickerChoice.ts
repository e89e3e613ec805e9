import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Expands the `PickerRow` labelled `label` and turns its iOS wheel to `choiceLabel`. */
export async function selectPickerChoice(label: string, choiceLabel: string) {
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(`^${label}, `) }));
  const wheel = screen.getByLabelText(label);
  const newIndex = wheel.props.items.findIndex((item: { label: string }) => item.label === choiceLabel);
  fireEvent(wheel, 'change', { nativeEvent: { newValue: choiceLabel, newIndex } });
  await advanceTime(0);
}
