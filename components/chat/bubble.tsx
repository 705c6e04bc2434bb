import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { MessageText } from '@/components/chat/message-text';
import { StatusMark } from '@/components/chat/status-mark';
import type { DeliveryStatus } from '@/components/chat/timeline';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADIUS, SIZES, SPACING, type ColorName } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';
import { formatTime } from '@/i18n/dates';

export type BubbleColors = { text: ColorName; secondary: ColorName };

const FILLED_COLORS: BubbleColors = { text: 'onFill', secondary: 'onFillSecondary' };
const SURFACE_COLORS: BubbleColors = { text: 'text', secondary: 'secondary' };

export function getBubbleColors(status: DeliveryStatus | null): BubbleColors {
  return status && status !== 'failed' ? FILLED_COLORS : SURFACE_COLORS;
}

type BubbleProps = PropsWithChildren<{
  text: string;
  time: string;
  /** Null for the peer's message. */
  status: DeliveryStatus | null;
  /** Reduces the padding around `children`. */
  hasImage?: boolean;
}>;

/** `children` is the attachment, if any. */
export function Bubble({ text, time, status, hasImage, children }: BubbleProps) {
  const styles = useStyles();
  const colors = getBubbleColors(status);
  return (
    <View
      testID="message-bubble"
      style={[
        styles.bubble,
        status ? styles.own : styles.peer,
        status === 'failed' && styles.failed,
        hasImage && styles.imageBubble,
      ]}
    >
      {children}
      {text ? <MessageText text={text} color={colors.text} /> : null}
      <Row gap="xs" justify="flex-end" style={hasImage && styles.imageFooter}>
        <Text variant="label" weight="regular" color={colors.secondary}>
          {formatTime(time)}
        </Text>
        {status && <StatusMark status={status} color={colors.secondary} />}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '82%',
      paddingHorizontal: SPACING.md,
      paddingTop: SPACING.sm,
      paddingBottom: SPACING.xs,
      borderRadius: RADIUS.card,
      borderWidth: SIZES.border,
    },
    own: {
      alignSelf: 'flex-end',
      borderTopEndRadius: SPACING.xs,
      borderColor: colors.fill,
      backgroundColor: colors.fill,
    },
    peer: {
      alignSelf: 'flex-start',
      borderTopStartRadius: SPACING.xs,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    failed: { borderColor: colors.danger, backgroundColor: colors.surface },
    imageBubble: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
    imageFooter: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
  }),
);
