import { MINUTE_MS } from '@copriti/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import ReorderableList from 'react-native-reorderable-list';
import { parseSettings } from '@/services/settings/settings';
import type { TestDevice, TestDeviceOptions } from '@/test/createTestDevice';
import { PLACE_IDS } from '@/test/placeIds';
import { pressButtons } from '@/test/pressButtons';
import { advanceTime, renderApp } from '@/test/renderApp';
import { listSavedPlaces } from './savedPlaceRepository';
import { getPlaceLabel } from './userPlaces';

const { bologna, lecce, bolzano } = PLACE_IDS;
const PEAK_ID = 'peak-corno-grande';

function renderPlaces(options: TestDeviceOptions = {}) {
  return renderApp({ initialUrl: '/places', placeIds: [bologna, lecce, bolzano], ...options });
}

async function listStoredLabels({ services }: TestDevice) {
  return (await listSavedPlaces(services.database)).map(getPlaceLabel);
}

async function renameTown(label: string, name: string) {
  await pressButtons(`Rename ${label}`);
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButtons('Save');
}

describe('the list', () => {
  it('gives each town one label with advice, sky and temperature', async () => {
    await renderPlaces();
    expect(
      await screen.findByRole('button', { name: /^Lecce, Puglia · [a-z ]+, clear, \d+°$/ }),
    ).toBeVisible();
  });

  it('states the age of the weather while offline', async () => {
    const { network } = await renderPlaces();
    await screen.findByRole('button', { name: /^Lecce.*°$/ });
    act(() => network.setOnline(false));
    await advanceTime(10 * MINUTE_MS);
    expect(screen.getByText('Puglia · updated 10 min ago')).toBeVisible();
  });

  it('keeps a town whose forecast fails', async () => {
    await renderPlaces({ routes: { 'GET /forecast': () => undefined } });
    expect(await screen.findByText('Puglia · forecast not available')).toBeVisible();
  });

  it('shows the empty state when only a mountain site is saved', async () => {
    await renderPlaces({ placeIds: [PEAK_ID] });
    expect(await screen.findByRole('heading', { name: 'Add your town' })).toBeVisible();
  });

  it('shows a tapped town on Today', async () => {
    await renderPlaces();
    await pressButtons(/^Lecce/);
    expect(await screen.findByRole('heading', { name: 'Lecce' })).toBeVisible();
  });

  it.each([
    ["forli'", /^Forlì, FC/, ['Bologna', 'Forlì']],
    ['bologna', /^Bologna, BO/, ['Bologna']],
  ])('saves the result for %s once', async (query, resultName, expectedLabels) => {
    const device = await renderPlaces({ placeIds: [bologna] });
    fireEvent.changeText(await screen.findByRole('searchbox'), query);
    await pressButtons(resultName);
    expect(await listStoredLabels(device)).toEqual(expectedLabels);
  });

  it('stores the order after a drag', async () => {
    const device = await renderPlaces();
    await screen.findByText('Lecce');
    fireEvent(screen.UNSAFE_getByType(ReorderableList), 'reorder', { from: 0, to: 2 });
    await advanceTime(0);
    expect(await listStoredLabels(device)).toEqual(['Lecce', 'Bolzano', 'Bologna']);
  });
});

describe('edit mode', () => {
  it('moves a town with buttons', async () => {
    const device = await renderPlaces();
    await pressButtons('Edit', 'Move Bolzano up', 'Move Bologna down');
    expect(await listStoredLabels(device)).toEqual(['Bolzano', 'Bologna', 'Lecce']);
  });

  it('restores the order when it cannot be stored', async () => {
    const { services } = await renderPlaces();
    await pressButtons('Edit');
    await services.database.execAsync('PRAGMA query_only = ON');
    await pressButtons('Move Lecce up');
    expect(screen.getByRole('button', { name: 'Move Bologna up' })).toBeDisabled();
  });

  it('shows a custom name above the town’s own', async () => {
    await renderPlaces();
    await pressButtons('Edit');
    await renameTown('Bologna', "  Casa   d'inverno ");
    await pressButtons('Done');
    expect(await screen.findByRole('button', { name: /^Casa d'inverno, Bologna/ })).toBeVisible();
  });

  it('restores the town’s name when the custom name is blank', async () => {
    const device = await renderPlaces({ placeIds: [bologna] });
    await pressButtons('Edit');
    await renameTown('Bologna', 'Casa');
    await renameTown('Casa', '  ');
    expect(await listStoredLabels(device)).toEqual(['Bologna']);
  });

  it('deletes a town after confirmation', async () => {
    const device = await renderPlaces();
    await pressButtons('Edit', 'Delete Lecce', 'Delete');
    expect(await listStoredLabels(device)).toEqual(['Bologna', 'Bolzano']);
  });

  it('clears the settings that refer to a deleted town', async () => {
    const { notificationPrefs } = parseSettings(
      { notificationPrefs: { fridayOuting: true, outingPlaceId: lecce } },
      'en',
    );
    const { services } = await renderPlaces({ settings: { selectedPlaceId: lecce, notificationPrefs } });
    await pressButtons('Edit', 'Delete Lecce', 'Delete');
    expect(services.settingsStore.getSettings()).toMatchObject({
      selectedPlaceId: null,
      notificationPrefs: { fridayOuting: false, outingPlaceId: null, rainSoon: true },
    });
  });

  it('refuses to delete the last town while follow me is off, even with a saved mountain site', async () => {
    await renderPlaces({ placeIds: [bologna, PEAK_ID] });
    await pressButtons('Edit', 'Delete Bologna');
    expect(screen.getByText('I need at least one place')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  it('deletes the last town while follow me is on', async () => {
    const device = await renderPlaces({ placeIds: [bologna], settings: { followMe: true } });
    await pressButtons('Edit', 'Delete Bologna', 'Delete');
    expect(await listStoredLabels(device)).toEqual([]);
  });
});
