import { Image } from 'expo-image';

import { SIZES } from '@/constants/theme';

export function BrandMark({ size = SIZES.brandMark }: { size?: number }) {
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={require('../../assets/images/brand-mark.png')}
      style={{ width: size, height: size }}
    />
  );
}
