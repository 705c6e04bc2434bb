import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

type SpinnerProps = { color?: ColorName; style?: StyleProp<ViewStyle> };

export function Spinner({ color = 'primary', style }: SpinnerProps) {
  const { t } = useTranslation();
  // On the phone, ActivityIndicator ignores `aria-label`.
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.states.loading')}
      color={useColors()[color]}
      style={style}
    />
  );
}
