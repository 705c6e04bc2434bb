import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui/badges';
import { Button, IconAction } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { showSuccessToast } from '@/components/ui/toast';
import { describeDestination } from '@/components/wallet/destination';
import { SPACING, type Tone } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import {
  getPayoutMethodsQuery,
  removePayoutMethod,
  type PayoutMethod,
} from '@/repositories/payout-method-repository';

const STATUS_TONES: Record<PayoutMethod['status'], Tone> = {
  pending: 'warning',
  verified: 'success',
  rejected: 'danger',
};

export function PayoutMethodsScreen() {
  const { t } = useTranslation();
  const query = useQuery(getPayoutMethodsQuery());
  return (
    <Screen>
      <QueryView query={query} skeleton={<RowsSkeleton count={2} />}>
        {(methods) => (
          <ScrollBody onRefresh={query.refetch}>
            {methods.length === 0 && (
              <StateMessage
                icon="business-outline"
                title={t('payoutMethods.emptyTitle')}
                message={t('payoutMethods.emptyBody')}
              />
            )}
            {methods.map((method) => (
              <PayoutMethodCard key={method.id} method={method} />
            ))}
          </ScrollBody>
        )}
      </QueryView>
      <Footer>
        <Button
          icon="add"
          label={t('payoutMethods.add')}
          requiresNetwork
          onPress={() => router.push('/wallet/payout-methods/new')}
        />
      </Footer>
    </Screen>
  );
}

function PayoutMethodCard({ method }: { method: PayoutMethod }) {
  const { t } = useTranslation();
  const removal = useDisclosure();
  const destination = describeDestination(method);

  async function removeMethod() {
    await removePayoutMethod(method.id);
    showSuccessToast(t('payoutMethods.removed'));
  }

  return (
    <RowGroup>
      <ListRow
        {...destination}
        trailing={
          <StatusPill
            label={t(`payoutMethods.statuses.${method.status}`)}
            tone={STATUS_TONES[method.status]}
          />
        }
      />
      <Column>
        <Row justify="space-between" style={{ paddingVertical: SPACING.xs }}>
          <Text variant="detail" color="secondary">
            {method.holder_name}
          </Text>
          <IconAction
            icon="trash-outline"
            color="secondary"
            label={t('common.actions.remove', {
              name: `${destination.title} ${destination.subtitle}`,
            })}
            onPress={removal.open}
          />
        </Row>
        <ConfirmSheet
          isOpen={removal.isOpen}
          onClose={removal.close}
          title={t('payoutMethods.removeTitle')}
          message={t('payoutMethods.removeBody')}
          confirmLabel={t('payoutMethods.remove')}
          isDestructive
          onConfirm={removeMethod}
        >
          <RowGroup>
            <ListRow {...destination} />
          </RowGroup>
        </ConfirmSheet>
      </Column>
      {method.status === 'rejected' && (
        <ListRow
          icon="alert-circle"
          tone="danger"
          title={t('payoutMethods.rejectionReason')}
          subtitle={method.rejection_reason}
        />
      )}
    </RowGroup>
  );
}
