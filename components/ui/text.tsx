import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import type { Direction } from '@/constants/locales';
import {
  FONTS,
  MAX_FONT_SCALES,
  MAX_FONT_SIZE,
  TYPOGRAPHY,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/constants/theme';
import { useDirection } from '@/hooks/use-locale';
import { useColors } from '@/hooks/use-theme';
import {
  detectTextDirection,
  getOppositeDirection,
  hasLetters,
  markParagraphs,
} from '@/utils/bidi';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** `content` aligns to the start of the text's own direction, the others to the layout's. */
  align?: 'start' | 'end' | 'center' | 'content';
  direction?: Direction;
};

/** Returns the `textAlign` that puts text on the side where `direction` starts. */
function getStartAlignment(direction: Direction, layoutDirection: Direction): 'left' | 'right' {
  const isMirrored =
    layoutDirection === 'rtl' && getAdapters().layoutDirection.mirrorsTextAlignment;
  return (direction === 'rtl') === isMirrored ? 'left' : 'right';
}

export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SIZE / TYPOGRAPHY[variant].fontSize, MAX_FONT_SCALES.text);
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align = 'start',
  direction,
  style,
  children,
  ...props
}: TextProps) {
  const colors = useColors();
  const layoutDirection = useDirection();
  const text = typeof children === 'string' ? children : '';
  const writingDirection =
    direction ??
    (hasLetters(text, layoutDirection)
      ? layoutDirection
      : detectTextDirection(text, layoutDirection));
  const alignedDirections = {
    start: layoutDirection,
    end: getOppositeDirection(layoutDirection),
    content: writingDirection,
  };
  const textAlign =
    align === 'center' ? align : getStartAlignment(alignedDirections[align], layoutDirection);

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      // On the phone, Text ignores `aria-live`.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        weight && { fontFamily: FONTS[weight] },
        { color: colors[color], textAlign, writingDirection, flexShrink: 1 },
        style,
      ]}
    >
      {text ? markParagraphs(text, writingDirection) : children}
    </NativeText>
  );
}

/** Text that a user wrote, in the direction of its own language. */
export function UserText({ children, ...props }: TextProps & { children: string }) {
  const direction = detectTextDirection(children, useDirection());
  return (
    <Text align="content" direction={direction} {...props}>
      {children}
    </Text>
  );
}
