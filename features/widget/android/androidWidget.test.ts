import { AppRegistry } from 'react-native';
import glyphPaths from '@/assets/widget/glyph-paths.json';
import { WIDGET_NAME, WIDGET_URL } from '@/services/widget/HomeWidget';
import { buildTestWidgetEntries } from '@/test/buildTestWidgetEntries';
import { COLORS } from '@/theme';
import { androidWidget } from './androidWidget';

interface TreeNode {
  props: Record<string, unknown>;
  children: TreeNode[];
}

// Only the native module is replaced, so the library's own code converts the layout.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() },
}));
const nativeModule = jest.requireMock('react-native-android-widget/lib/commonjs/AndroidWidget').AndroidWidget;

const { firstEntry, firstEntryTexts, oldNightEntry, messageEntry } = buildTestWidgetEntries();

async function drawEntry(entry = firstEntry, size = { width: 338, height: 200 }) {
  nativeModule.getWidgetInfo.mockResolvedValue([{ widgetId: 7, ...size }]);
  await androidWidget.publishEntries([entry]);
  return nativeModule.drawWidgetById.mock.lastCall[0] as { light: TreeNode; dark: TreeNode };
}

function listProps(node: TreeNode): TreeNode['props'][] {
  return [node.props, ...node.children.flatMap(listProps)];
}

function listTexts(node: TreeNode) {
  return listProps(node).flatMap((props) => props.text ?? []);
}

beforeEach(() => jest.clearAllMocks());

it('draws the placed widget before publishEntries resolves', async () => {
  await drawEntry();
  expect(nativeModule.drawWidgetById.mock.calls).toEqual([[expect.anything(), WIDGET_NAME, 7]]);
});

it('shows the sentence, the current weather and the next 4 hours', async () => {
  expect(listTexts((await drawEntry()).light)).toEqual(firstEntryTexts);
});

it('shows only the sentence of a message', async () => {
  expect(listTexts((await drawEntry(messageEntry)).light)).toEqual([messageEntry.sentence]);
});

it.each(['light', 'dark'] as const)('has the %s colours', async (scheme) => {
  const tree = (await drawEntry())[scheme];
  expect(tree.props.backgroundColor).toBe(COLORS[scheme].background);
  expect(listProps(tree).find((props) => props.text)?.color).toBe(COLORS[scheme].text);
});

it('is one labelled link', async () => {
  expect((await drawEntry()).light.props).toMatchObject({
    accessibilityLabel: firstEntry.accessibilityLabel,
    clickAction: 'OPEN_URI',
    clickActionData: { uri: WIDGET_URL },
  });
});

it('draws the clouded moon on a cloudy night', async () => {
  expect(listProps((await drawEntry(oldNightEntry)).light)).toContainEqual(
    expect.objectContaining({ svgString: expect.stringContaining(glyphPaths['night-alt-cloudy']) }),
  );
});

it('marks an old forecast in the danger colour', async () => {
  expect(listProps((await drawEntry(oldNightEntry)).light)).toContainEqual(
    expect.objectContaining({ text: 'Old data · Thu 08:00', color: COLORS.light.danger }),
  );
});

it.each([
  { width: 338, height: 200, expected: 14 },
  { width: 270, height: 200, expected: 11.2 },
  { width: 554, height: 117, expected: 10.4 },
  { width: 0, height: 0, expected: 8.4 },
])('sets 100 characters in $expected dp at $width × $height', async ({ expected, ...size }) => {
  const { light } = await drawEntry({ ...firstEntry, sentence: 'x'.repeat(100) }, size);
  expect(listProps(light).find((props) => props.text)?.fontSize).toBeCloseTo(expected, 1);
});

it.each([
  { widgetAction: 'WIDGET_ADDED', expectedCount: 1 },
  { widgetAction: 'WIDGET_UPDATE', expectedCount: 1 },
  { widgetAction: 'WIDGET_RESIZED', expectedCount: 1 },
  { widgetAction: 'WIDGET_DELETED', expectedCount: 0 },
])('refreshes $expectedCount times on $widgetAction', async ({ widgetAction, expectedCount }) => {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const refresh = jest.fn();
  androidWidget.registerRefreshTask(refresh);

  const [, getTask] = registerHeadlessTask.mock.lastCall!;
  await getTask()({ widgetAction });
  expect(refresh).toHaveBeenCalledTimes(expectedCount);
});
