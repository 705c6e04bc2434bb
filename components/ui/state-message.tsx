import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeError, isNotFoundError } from '@/api/errors';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADIUS, SIZES, SPACING, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { navigateBack } from '@/utils/navigation';

type StateMessageProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
};

/** An empty, error or result state: an icon, a sentence and the next action. */
export function StateMessage({
  icon,
  title,
  message,
  tone = 'primary',
  action,
}: StateMessageProps) {
  const colors = useColors();
  // The neutral container is nearly the colour of the page.
  const backgroundColor = colors[tone === 'neutral' ? 'divider' : (`${tone}Container` as const)];
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <View style={[styles.icon, { backgroundColor }]}>
        <Icon name={icon} size="xl" color={tone} />
      </View>
      <Column gap="xs">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="detail" color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <View style={styles.action}>
          <Button isCompact {...action} />
        </View>
      )}
    </Column>
  );
}

export function NotFoundState() {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="compass-outline"
      tone="neutral"
      title={t('common.states.notFoundTitle')}
      message={t('common.states.notFoundBody')}
      action={{ label: t('common.actions.back'), variant: 'secondary', onPress: navigateBack }}
    />
  );
}

export function OfflineState() {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="cloud-offline-outline"
      tone="neutral"
      title={t('common.states.offlineTitle')}
      message={t('common.states.offlineBody')}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  if (isNotFoundError(error)) return <NotFoundState />;
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.states.errorTitle')}
      message={describeError(error)}
      action={{ label: t('common.actions.retry'), variant: 'secondary', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xxl },
  action: { minWidth: SIZES.stateAction, maxWidth: '100%' },
  icon: {
    width: SIZES.stateIcon,
    height: SIZES.stateIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
