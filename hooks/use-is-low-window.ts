import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 600;

/** True on the smallest phones and in phone landscape, where decoration yields to content. */
export function useIsLowWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
