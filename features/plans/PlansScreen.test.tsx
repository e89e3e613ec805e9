import { ACTIVITY_KEYS, searchActivities } from '@copriti/core/activities';
import { LANGUAGES } from '@copriti/core/locale';
import { createForecast, getTestTime } from '@copriti/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { STRINGS } from '@/locales/createI18n';
import { PLACE_IDS } from '@/test/placeIds';
import { renderApp } from '@/test/renderApp';

const WET_UNTIL_SATURDAY = {
  'GET /forecast': () =>
    createForecast({ overrideHour: ({ dayIndex }) => ({ precipProb: dayIndex < 2 ? 80 : 0 }) }),
};

async function typeQuery(query: string) {
  fireEvent.changeText(await screen.findByLabelText('What would you like to do?'), query);
}

describe('activity list', () => {
  it("shows today's verdict and best hours", async () => {
    await renderApp({ initialUrl: '/plans' });
    expect(await screen.findByLabelText('Laundry, 10:00 to 16:00, Good')).toBeOnTheScreen();
  });

  it('names a better day beside a no, or else the reason', async () => {
    await renderApp({ initialUrl: '/plans', routes: WET_UNTIL_SATURDAY });
    expect(await screen.findByLabelText('Laundry, better Saturday, No')).toBeOnTheScreen();
    expect(screen.getByLabelText('Skiing, not enough snow, No')).toBeOnTheScreen();
  });

  it('describes tomorrow from 22:00, except for stargazing', async () => {
    await renderApp({ initialUrl: '/plans', now: getTestTime('22:30') });
    expect(await screen.findByText('Tomorrow in Bologna')).toBeOnTheScreen();
    expect(screen.getByLabelText('Stargazing, tonight, from 22:00, Good')).toBeOnTheScreen();
  });

  it('answers for the activity and the day in a typed phrase', async () => {
    await renderApp({ initialUrl: '/plans', routes: WET_UNTIL_SATURDAY });
    await typeQuery('can I do the washing on SATURDAY?');
    expect(screen.getByText('Saturday in Bologna')).toBeOnTheScreen();
    expect(screen.getByLabelText(/, (Good|Fair|No)$/)).toHaveAccessibleName('Laundry, 10:00 to 16:00, Good');
  });

  it('offers the whole list when nothing matches', async () => {
    await renderApp({ initialUrl: '/plans' });
    await typeQuery('crochet');
    fireEvent.press(screen.getByLabelText('Show them all'));
    expect(screen.getAllByLabelText(/, (Good|Fair|No)$/)).toHaveLength(ACTIVITY_KEYS.length);
  });

  it.each(LANGUAGES)('finds every activity by its displayed name in %s', (language) => {
    const names = STRINGS[language].plans.activities;
    expect(ACTIVITY_KEYS.map((key) => searchActivities(names[key], language)[0])).toEqual(ACTIVITY_KEYS);
  });
});

describe('suggestions', () => {
  it("opens the result of Today's suggestion", async () => {
    await renderApp();
    fireEvent.press(await screen.findByLabelText(/^Today I’d suggest/));
    expect(await screen.findByTestId('plan-headline')).toHaveTextContent(/GoodToday,/);
  });

  it('says what each good day of Week is worth doing', async () => {
    await renderApp({ initialUrl: `/place/${PLACE_IDS.bologna}/week`, routes: WET_UNTIL_SATURDAY });
    expect(await screen.findAllByLabelText(/^Worth doing/)).toHaveLength(5);
  });
});
