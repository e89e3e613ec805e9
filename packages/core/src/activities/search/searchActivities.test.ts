import type { Language } from '../../locale';
import { ACTIVITY_KEYS } from '../activities';
import { searchActivities } from './searchActivities';

it.each([
  ['panni', 'laundry'],
  ['bici', 'cycling'],
  ['Wäsche', 'laundry'],
  ['  WAESCHE ', 'laundry'],
  ['etoiles', 'stargazing'],
  ['pique-nique', 'picnic'],
  ['playa', 'beach'],
  ['tramon', 'sunset'],
])('finds only one activity for "%s" in any user language', (query, expected) => {
  expect(searchActivities(query, 'en')).toEqual([expected]);
});

it.each<[string, Language, string]>([
  ['posso stendere i panni?', 'it', 'laundry'],
  ['una passeggiata col cane', 'it', 'dogWalk'],
  ['gita in moto', 'it', 'motorbike'],
  ['can I see the stars', 'en', 'stargazing'],
  ['walk the dog', 'en', 'dogWalk'],
  ['eine Fahrradtour machen', 'de', 'cycling'],
  ['Hundespaziergang', 'de', 'dogWalk'],
  ['je veux aller à la plage', 'fr', 'beach'],
  ['quiero salir a correr', 'es', 'running'],
])('understands the phrase "%s"', (query, language, expected) => {
  expect(searchActivities(query, language)[0]).toBe(expected);
});

it('completes a two-letter prefix in the user language only', () => {
  expect(searchActivities('bi', 'it')).toEqual(['cycling', 'laundry', 'playground']);
  expect(searchActivities('bi', 'de')).toEqual([]);
});

it('lists every activity for a blank query', () => {
  expect(searchActivities(' ', 'it')).toEqual(ACTIVITY_KEYS);
});

it.each(['uncinetto', '???', 'skirt'])('finds nothing for "%s"', (query) => {
  expect(searchActivities(query, 'en')).toEqual([]);
});
