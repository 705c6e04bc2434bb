import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALES } from '@/constants/theme';

/** True above the font scale that side-by-side controls have room for. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_FONT_SCALES.compact;
}
