import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { TextInput as GestureTextInput } from 'react-native-gesture-handler';

import { IsInSheetContext } from '@/components/ui/sheet';
import type { Direction } from '@/constants/locales';
import { FONTS, MAX_FONT_SCALES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useDirection } from '@/hooks/use-locale';
import { useColors } from '@/hooks/use-theme';
import { detectTextDirection } from '@/utils/bidi';

export type InputHandle = TextInput & GestureTextInput;

export type InputProps = TextInputProps & {
  /** `ltr` for numbers, email addresses and codes. By default the typed text decides. */
  direction?: Direction;
  ref?: Ref<InputHandle | undefined>;
};

/** A bare text input in the app's font. Its `textAlign` is physical on every platform. */
export function Input({ direction, style, ...props }: InputProps) {
  const colors = useColors();
  const layoutDirection = useDirection();
  const Component = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const writingDirection = direction ?? detectTextDirection(props.value ?? '', layoutDirection);
  const alignedDirection = props.multiline ? writingDirection : layoutDirection;

  return (
    <Component
      placeholderTextColor={colors.secondary}
      maxFontSizeMultiplier={MAX_FONT_SCALES.text}
      {...props}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        {
          color: colors.text,
          writingDirection,
          textAlign: alignedDirection === 'rtl' ? 'right' : 'left',
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.none,
    paddingVertical: SPACING.sm,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  // On iOS a line height pushes a single line off centre, so only text areas have one.
  multiline: { lineHeight: TYPOGRAPHY.body.lineHeight, textAlignVertical: 'top' },
});
