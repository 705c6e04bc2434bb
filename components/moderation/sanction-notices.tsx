import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';

export function SanctionsButton() {
  const { t } = useTranslation();
  return (
    <Row>
      <Button
        variant="onFill"
        isCompact
        label={t('moderation.sanctions.open')}
        onPress={() => router.push('/decisions')}
      />
    </Row>
  );
}

export function RemovedJobNotice() {
  const { t } = useTranslation();
  return (
    <Notice tone="danger" message={t('moderation.sanctions.removedJob')}>
      <SanctionsButton />
    </Notice>
  );
}
