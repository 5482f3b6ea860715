// Jest has no native layout, image decoder or UI thread. These mocks supply their results.
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Metro resolves this package to its source. In the CommonJS build, worklets capture whole modules.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

jest.mock('react-native/Libraries/Components/View/View', () => {
  const MockView = jest.requireActual('@react-native/jest-preset/jest/mocks/View').default;
  class LaidOutView extends MockView {
    componentDidMount() {
      const layout = { x: 0, y: 0, width: 390, height: 600 };
      this.props.onLayout?.({ nativeEvent: { layout }, persist() {} });
    }
  }
  return { __esModule: true, default: LaidOutView };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 56 }),
}));

jest.mock('expo-image', () => {
  const { useEffect, useEffectEvent } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function Image({ onDisplay, ...props }) {
    // A mock factory cannot reference the import that React Compiler would add.
    'use no memo';
    const reportDisplay = useEffectEvent(() => onDisplay?.());
    useEffect(() => void reportDisplay(), []);
    return <View {...props} />;
  }
  Image.loadAsync = jest.fn(async () => ({ width: 1000, height: 800, scale: 1, release() {} }));
  return { Image };
});

setUpTests();

// Phones have no Buffer. Where one exists at import, this package takes Expo's UTF-8-only
// TextDecoder for Node's complete one.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;
