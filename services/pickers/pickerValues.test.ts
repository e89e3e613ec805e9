import { fromPickerDate, toPickerDate } from './pickerValues';

it.each([
  ['date', '2027-03-28'],
  ['time', '00:05'],
  ['time', '23:59'],
] as const)('returns the %s %s unchanged from the picker', (mode, value) => {
  expect(fromPickerDate(toPickerDate(value, mode), mode)).toBe(value);
});
