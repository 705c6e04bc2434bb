import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { OPACITY } from '@/constants/theme';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
};

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        pressed && { opacity: OPACITY.pressed },
        disabled && { opacity: OPACITY.disabled },
        style,
      ]}
    />
  );
}
