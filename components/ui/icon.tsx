import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZES, RADIUS, SIZES, type ColorName, type Tone } from '@/constants/theme';
import { useDirection } from '@/hooks/use-locale';
import { useColors } from '@/hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_ICON_NAME =
  /^((chevron|arrow|caret)-(forward|back|undo|redo)|send|log-(in|out)|star-half)/;

type IconProps = { name: IconName; size?: keyof typeof ICON_SIZES; color?: ColorName };

/** Decorative: the control or text beside it carries the label. Directional icons mirror. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps) {
  const colors = useColors();
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICON_NAME.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={ICON_SIZES[size]}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

export function IconTile({ name, tone = 'primary' }: { name: IconName; tone?: Tone }) {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={name} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  tile: {
    width: SIZES.tile,
    height: SIZES.tile,
    borderRadius: RADIUS.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
