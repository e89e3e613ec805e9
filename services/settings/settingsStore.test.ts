import { createMemoryStorage } from '@/test/createMemoryStorage';
import { selectLanguage } from './settings';
import { openSettingsStore } from './settingsStore';

it('keeps a change across a restart', async () => {
  const storage = createMemoryStorage();
  await (await openSettingsStore(storage, 'it')).updateSettings({ language: 'de' });
  expect((await openSettingsStore(storage, 'it')).getSettings().language).toBe('de');
});

it.each(['{"language":', 'null', '[]'])('uses the defaults when the stored text is %s', async (settings) => {
  const store = await openSettingsStore(createMemoryStorage({ settings }), 'fr');
  expect(store.getSettings()).toMatchObject({
    language: 'fr',
    isOnboarded: false,
    notificationPrefs: { morningTime: '07:00' },
  });
});

it('keeps the valid fields beside an invalid one', async () => {
  const store = await openSettingsStore(
    createMemoryStorage({ settings: '{"language":"es","theme":7}' }),
    'it',
  );
  expect(store.getSettings()).toMatchObject({ language: 'es', theme: 'system' });
});

it('resets a corrupt nested value alone', async () => {
  const settings =
    '{"currentPlace":{"lat":"x"},"notificationPrefs":{"rainSoon":false,"morningTime":"25:00"}}';
  const store = await openSettingsStore(createMemoryStorage({ settings }), 'it');
  expect(store.getSettings()).toMatchObject({
    currentPlace: null,
    notificationPrefs: { rainSoon: false, morningTime: '07:00' },
  });
});

it.each([
  [['nl', 'de', 'it'], 'de'],
  [['ja', null], 'en'],
])('selects from the phone languages %j the language %s', (languageCodes, expected) => {
  expect(selectLanguage(languageCodes)).toBe(expected);
});
