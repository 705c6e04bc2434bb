import { StyleSheet } from 'react-native';

import { AuthenticatedImage } from '@/components/files/authenticated-image';
import { RADIUS, SIZES } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

export const COVER_ASPECT_RATIO = 4 / 3;

type PortfolioImageProps = { path: string; aspectRatio?: number };

/** Takes its parent's width. */
export function PortfolioImage({ path, aspectRatio = COVER_ASPECT_RATIO }: PortfolioImageProps) {
  return <AuthenticatedImage path={path} style={[useStyles().image, { aspectRatio }]} />;
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    image: {
      borderRadius: RADIUS.input,
      borderWidth: SIZES.border,
      borderColor: colors.divider,
      backgroundColor: colors.neutralContainer,
    },
  }),
);
