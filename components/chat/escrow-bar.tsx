import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text, UserText } from '@/components/ui/text';
import { MAX_FONT_SCALES, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { formatMoney } from '@/i18n/money';
import type { Chat } from '@/repositories/chat-repository';
import { isZeroAmount } from '@/utils/amounts';

/** Names the job, shows what escrow holds, and opens the contract or, before one, the proposal. */
export function EscrowBar({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const { contract_id: contractId, escrow_amount: escrowAmount } = chat;
  const hasEscrow = escrowAmount !== null && !isZeroAmount(escrowAmount);

  function openSubject() {
    if (contractId) router.push(`/contracts/${contractId}`);
    else router.push(`/proposals/${chat.proposal_id}`);
  }

  return (
    <Card gap="sm" onPress={openSubject} style={styles.bar}>
      <Icon name={contractId ? 'shield-checkmark' : 'document-text-outline'} color="primary" />
      <Column grows>
        <UserText
          variant="detail"
          align="start"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        >
          {chat.job_title}
        </UserText>
      </Column>
      <Text
        variant="detail"
        weight="semibold"
        color={hasEscrow ? 'text' : 'primary'}
        align="end"
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
      >
        {hasEscrow
          ? t('chat.thread.inEscrow', { amount: formatMoney(escrowAmount, chat.currency) })
          : t(contractId ? 'chat.thread.viewContract' : 'chat.thread.viewProposal')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
});
