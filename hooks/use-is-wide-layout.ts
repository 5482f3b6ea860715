import { useWindowDimensions } from 'react-native';

import { WIDE_LAYOUT_MIN_WIDTH } from '@/constants/metrics';

/** True when panels sit beside the content. A phone in landscape is too low to stack them. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= WIDE_LAYOUT_MIN_WIDTH || width > height;
}
