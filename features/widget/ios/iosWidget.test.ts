import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createWidget } from 'expo-widgets';
import { WIDGET_URL } from '@/services/widget/HomeWidget';
import { buildTestWidgetEntries } from '@/test/buildTestWidgetEntries';
import { evaluateIosWidgetLayout, type ViewNode } from '@/test/evaluateIosWidgetLayout';
import { COLORS } from '@/theme';
import { iosWidget } from './iosWidget';

const mockSharedUris = new Set<string>();

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-widgets', () => ({
  widgetsDirectory: 'file:///group/',
  createWidget: jest.fn(() => ({ updateTimeline: jest.fn(), reload: jest.fn() })),
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (hash: number) => ({ hash, downloadAsync: async () => ({ localUri: 'file:///layer.png' }) }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((...segments: string[]) => ({
    uri: segments.join(''),
    exists: mockSharedUris.has(segments.join('')),
    copy: async ({ uri }: { uri: string }) => mockSharedUris.add(uri),
  })),
}));

const { calls, results } = jest.mocked(createWidget).mock;
const nativeWidget = results[0]!.value;
const renderLayout = evaluateIosWidgetLayout(String(calls[0]![1]));
const { entries, firstEntry, firstEntryTexts, oldNightEntry, messageEntry } = buildTestWidgetEntries();

async function publishTimeline(publishedEntries = entries): Promise<{ date: Date; props: object }[]> {
  await iosWidget.publishEntries(publishedEntries);
  return nativeWidget.updateTimeline.mock.lastCall[0];
}

function listViews(node: ViewNode): ViewNode[] {
  const children = [node.props.children].flat().filter(Boolean) as ViewNode[];
  return [node, ...children.flatMap(listViews)];
}

async function renderEntry(entry = firstEntry, colorScheme = 'light') {
  const [timelineEntry] = await publishTimeline([entry]);
  return listViews(renderLayout(timelineEntry!.props, { colorScheme })).map((view) => view.props);
}

beforeEach(() => {
  mockSharedUris.clear();
  nativeWidget.reload.mockClear();
});

describe('timeline', () => {
  it('has the date of each entry', async () => {
    expect((await publishTimeline()).map(({ date }) => date.getTime())).toEqual(
      entries.map(({ time }) => time),
    );
  });

  it('holds no null or undefined', async () => {
    const serializedTimeline = JSON.stringify(await publishTimeline(), (_key, value) => value ?? null);
    expect(serializedTimeline).not.toContain('null');
  });

  it('reloads only after the publication that copies the portrait', async () => {
    await publishTimeline();
    await publishTimeline();
    expect(nativeWidget.reload).toHaveBeenCalledTimes(1);
  });
});

describe('serialised layout in the widget runtime', () => {
  it('uses only views that the extension can draw, for every entry and the placeholder', async () => {
    const propsList = [{}, ...(await publishTimeline()).map(({ props }) => props)];
    const viewTypes = propsList
      .flatMap((props) => listViews(renderLayout(props, {})))
      .map(({ type }) => type);
    expect(new Set(viewTypes)).toEqual(
      new Set(['HStackView', 'ImageView', 'SpacerView', 'TextView', 'VStackView', 'ZStackView']),
    );
  });

  it.each([
    { name: 'a forecast', entry: firstEntry, expected: firstEntryTexts },
    { name: 'a message', entry: messageEntry, expected: [messageEntry.sentence] },
  ])('shows the texts of $name', async ({ entry, expected }) => {
    expect((await renderEntry(entry)).flatMap(({ text }) => text ?? [])).toEqual(expected);
  });

  it('draws the clouded moon on a cloudy night', async () => {
    const symbolNames = (await renderEntry(oldNightEntry)).flatMap(({ systemName }) => systemName ?? []);
    expect(symbolNames).toEqual(Array(5).fill('cloud.moon'));
  });

  it('stacks the outfit, the face and the umbrella from copied files', async () => {
    const layerUris = (await renderEntry()).flatMap(({ uiImage }) => uiImage ?? []);
    expect(layerUris.map((uri) => mockSharedUris.has(uri))).toEqual([true, true, true]);
  });

  it.each(['light', 'dark'] as const)('is one labelled link on the %s background', async (scheme) => {
    const [root] = await renderEntry(firstEntry, scheme);
    expect(Object.assign({}, ...root!.modifiers!)).toMatchObject({
      label: firstEntry.accessibilityLabel,
      url: WIDGET_URL,
      style: { color: COLORS[scheme].background },
    });
  });
});

it('registers a background task that runs the refresh', async () => {
  const refresh = jest.fn();
  iosWidget.registerRefreshTask(refresh);
  const [taskName, runTask] = jest.mocked(defineTask).mock.lastCall!;
  await runTask({ data: null, error: null, executionInfo: { eventId: '1', taskName } });

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 60 });
  expect(refresh).toHaveBeenCalledTimes(1);
});
