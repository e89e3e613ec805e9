import { runInNewContext } from 'node:vm';

/** The replacements that expo-widgets makes when it bundles @expo/ui for the widget extension. */
const STUB_NAMES = {
  expo: 'expo-stub',
  'expo-modules-core': 'expo-modules-core-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
  'react-native': 'react-native-stub',
};
const EMPTY_MODULE_NAMES = [
  'react-native/Libraries/Components/TextInput/TextInputState',
  'react-native-reanimated',
  'react-native-worklets',
];

export interface ViewNode {
  type: string;
  props: { children?: unknown; modifiers?: object[]; text?: string; systemName?: string; uiImage?: string };
}

/** Evaluates `layoutSource` with the extension's globals, and with none of Node's or of the app's. */
export function evaluateIosWidgetLayout(
  layoutSource: string,
): (props: object, environment: object) => ViewNode {
  jest.resetModules();
  for (const [name, stubName] of Object.entries(STUB_NAMES))
    jest.doMock(name, () => jest.requireActual(`expo-widgets/bundle/${stubName}`));
  for (const name of EMPTY_MODULE_NAMES) jest.doMock(name, () => ({}));

  return runInNewContext(`(${layoutSource})`, {
    ...jest.requireActual('@expo/ui/swift-ui'),
    ...jest.requireActual('@expo/ui/swift-ui/modifiers'),
    ...jest.requireMock('react/jsx-runtime'),
  });
}
