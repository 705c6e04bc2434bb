import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { SIZES } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

const TILE_SIDE = 56;
const PATTERN_OPACITY = 0.2;
// An eight-pointed star, with lines from its points to the tile's edges.
const TILE_PATH =
  'M28 5.4 34.6 12H44v9.4l6.6 6.6-6.6 6.6V44h-9.4L28 50.6 21.4 44H12v-9.4L5.4 28 12 21.4V12h9.4Z' +
  'M28 0v5.4M28 50.6V56M0 28h5.4M50.6 28H56M0 0l12 12M56 0 44 12M0 56l12-12M56 56 44 44';

export function ProfileBanner() {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.banner, { backgroundColor: colors.fill }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id="stars" width={TILE_SIDE} height={TILE_SIDE} patternUnits="userSpaceOnUse">
            <Path d={TILE_PATH} fill="none" stroke={colors.onFill} opacity={PATTERN_OPACITY} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#stars)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { height: SIZES.profileBanner },
});
