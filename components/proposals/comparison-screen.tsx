import { useQueries } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PaymentSheet } from '@/components/payments/payment-sheet';
import { ProfileLink } from '@/components/profiles/profile-link';
import { ComparisonTable } from '@/components/proposals/comparison-table';
import { ProposalStatusPill } from '@/components/proposals/proposal-status-pill';
import { useHireSheet } from '@/components/proposals/use-hire-sheet';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Avatar } from '@/components/ui/person';
import { QueryFallback } from '@/components/ui/query-view';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { NotFoundState } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { MAX_FONT_SCALES, SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { getProposalQuery, type Proposal } from '@/repositories/proposal-repository';

export function ComparisonScreen({ proposalIds }: { proposalIds: string[] }) {
  const { t } = useTranslation();
  const queries = useQueries({ queries: proposalIds.map(getProposalQuery) });
  const hireSheet = useHireSheet();
  const isOnline = useIsOnline();
  const missingQuery = queries.find((query) => query.data === undefined);
  const proposals = queries.flatMap((query) => query.data ?? []);

  if (missingQuery || proposals.length === 0) {
    return (
      <Screen>
        <ScrollBody>
          {missingQuery ? (
            <QueryFallback query={missingQuery} skeleton={<RowsSkeleton />} />
          ) : (
            <NotFoundState />
          )}
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen>
      <Row gap="md" align="flex-start" style={styles.header}>
        {proposals.map((proposal) => (
          <ColumnHeading key={proposal.id} proposal={proposal} />
        ))}
      </Row>
      <ScrollBody>
        <ComparisonTable proposals={proposals} />
      </ScrollBody>
      <Footer>
        <Row>
          {proposals.map((proposal) => (
            <Column key={proposal.id} grows>
              {proposal.allowed_actions.includes('hire') ? (
                <Button
                  label={t('proposals.actions.hire')}
                  accessibleName={t('proposals.comparison.hire', {
                    name: proposal.freelancer.name,
                  })}
                  isCompact
                  // The offline banner gives the reason; a column has no room for it.
                  isDisabled={!isOnline}
                  onPress={() => hireSheet.open(proposal)}
                />
              ) : (
                <Row justify="center">
                  <ProposalStatusPill proposal={proposal} />
                </Row>
              )}
            </Column>
          ))}
        </Row>
      </Footer>
      <PaymentSheet {...hireSheet.sheetProps} />
    </Screen>
  );
}

function ColumnHeading({ proposal }: { proposal: Proposal }) {
  return (
    <ProfileLink userId={proposal.freelancer.id} userRole="freelancer" style={styles.heading}>
      <Avatar person={proposal.freelancer} />
      <Text
        variant="detail"
        weight="semibold"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
      >
        {proposal.freelancer.name}
      </Text>
    </ProfileLink>
  );
}

const styles = StyleSheet.create({
  // The gutter plus the card's padding, so that each heading aligns with its column.
  header: { paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.sm },
  heading: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
