import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 600;

/** True on the smallest phones and in phone landscape, where decorative elements are omitted. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
