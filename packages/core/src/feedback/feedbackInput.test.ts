import { getMessageError, isEmailValid, normalizeFeedback } from './feedbackInput';

it.each([
  [9, 'tooShort'],
  [10, null],
  [2000, null],
  [2001, 'tooLong'],
])('a message of %i emoji has the error %s', (emojiCount, expectedError) => {
  expect(getMessageError('🌧'.repeat(emojiCount))).toBe(expectedError);
});

it('does not count surrounding whitespace', () => {
  expect(getMessageError('   ciao \n\n\n    ')).toBe('tooShort');
});

it.each(['', '  ', ' Maria.Rossi@Example.IT ', "d'angelo+meteo@posta.example.org", 'anna@città.example'])(
  'accepts the email %j',
  (email) => {
    expect(isEmailValid(email)).toBe(true);
  },
);

it.each([
  'maria',
  'maria@example',
  'maria..rossi@example.it',
  'maria rossi@example.it',
  'maria@example.it, luca@example.it',
  'maria@example.it\nluca@example.it',
  '<b>maria</b>@example.it',
  '🌧@example.it',
])('rejects the email %j', (email) => {
  expect(isEmailValid(email)).toBe(false);
});

it('rejects an email of 255 characters', () => {
  expect(isEmailValid('@example.it'.padStart(255, 'a'))).toBe(false);
});

it('trims the message and turns a blank email into null', () => {
  expect(normalizeFeedback({ type: 'idea', message: ' Ciao\nnonna ', email: ' ' })).toEqual({
    type: 'idea',
    message: 'Ciao\nnonna',
    email: null,
  });
});
