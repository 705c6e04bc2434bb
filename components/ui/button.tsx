import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZES, SPACING, type ColorName } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { useColors } from '@/hooks/use-theme';

const VARIANTS = {
  primary: { background: 'fill', label: 'onFill' },
  secondary: { background: 'primaryContainer', label: 'primary' },
  danger: { background: 'dangerContainer', label: 'danger' },
  plain: { background: null, label: 'primary' },
  onFill: { background: 'onFill', label: 'fill' },
} satisfies Record<string, { background: ColorName | null; label: ColorName }>;

export type ButtonProps = {
  label: string;
  /** For screen readers, where several buttons share one `label`. */
  accessibleName?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button offline and says why. A plain button leaves that to the screen's banner. */
  requiresNetwork?: boolean;
  /** Fills a Row. In one that `wraps`, buttons stack when their labels do not fit side by side. */
  grows?: boolean;
};

export const Button = memo(function Button({
  label,
  accessibleName = label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  requiresNetwork,
  grows,
}: ButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const isBlockedOffline = requiresNetwork && !isOnline;
  const { background, label: labelColor } = VARIANTS[variant];

  return (
    <Column gap="xs" style={grows && styles.grows}>
      <Touchable
        aria-label={accessibleName}
        aria-busy={isLoading}
        disabled={isDisabled || isBlockedOffline}
        onPress={isLoading ? undefined : onPress}
        style={[
          styles.button,
          isCompact && styles.compact,
          background && { backgroundColor: colors[background] },
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
        {icon && !isLoading && <Icon name={icon} color={labelColor} />}
        <Text
          variant={isCompact ? 'detail' : 'body'}
          weight="semibold"
          color={labelColor}
          align="center"
        >
          {label}
        </Text>
      </Touchable>
      {isBlockedOffline && variant !== 'plain' && (
        <Text
          variant="caption"
          color={variant === 'onFill' ? 'onFill' : 'secondary'}
          align="center"
        >
          {t('common.states.offlineAction')}
        </Text>
      )}
    </Column>
  );
});

type IconActionProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
};

/** An icon-only button, for headers and the end of rows. */
export function IconAction({
  icon,
  label,
  onPress,
  color = 'primary',
  isDisabled,
}: IconActionProps) {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.iconAction}>
      <Icon name={icon} size="lg" color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  grows: { flexGrow: 1, flexShrink: 1 },
  compact: { minHeight: SIZES.touchTarget, borderRadius: RADIUS.input },
  iconAction: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
