import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getAdapters } from '@/adapters/registry';
import { Column } from '@/components/ui/layout';
import { StateMessage } from '@/components/ui/state-message';
import { useColors } from '@/hooks/use-theme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const colors = useColors();

  useEffect(() => {
    getAdapters().crashReporter.reportError(error);
    hideSplashScreen();
  }, [error]);

  return (
    <Column grows style={{ backgroundColor: colors.page }}>
      <StateMessage
        icon="construct-outline"
        tone="warning"
        title={t('common.states.crashTitle')}
        message={t('common.states.crashBody')}
        action={{ label: t('common.actions.retry'), onPress: retry }}
      />
    </Column>
  );
}
