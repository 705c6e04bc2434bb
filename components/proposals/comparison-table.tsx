import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { markBestScores } from '@/components/proposals/comparison';
import { describeWeeklyLimit, getFinalDueDate } from '@/components/proposals/descriptions';
import { StatusPill } from '@/components/ui/badges';
import { RowGroup } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Rating } from '@/components/ui/person';
import { Text, UserText, type TextProps } from '@/components/ui/text';
import { MAX_FONT_SCALES, SPACING } from '@/constants/theme';
import { formatDate } from '@/i18n/dates';
import { formatMoney } from '@/i18n/money';
import type { Proposal } from '@/repositories/proposal-repository';

type ComparisonRowProps = {
  label: string;
  proposals: Proposal[];
  renderCell: (proposal: Proposal) => ReactNode;
  /** The proposals with the highest score get `label` as a badge. */
  ranking?: { label: string; getScore: (proposal: Proposal) => number };
};

// The label is above its cells, so that three columns can use the full width.
function ComparisonRow({ label, proposals, renderCell, ranking }: ComparisonRowProps) {
  const isBest = ranking ? markBestScores(proposals.map(ranking.getScore)) : [];
  return (
    <Column gap="xs" style={styles.row}>
      <Text role="heading" variant="label" color="secondary">
        {label}
      </Text>
      <Row gap="md" align="flex-start">
        {proposals.map((proposal, index) => (
          <Column
            key={proposal.id}
            accessible
            accessibilityHint={proposal.freelancer.name}
            grows
            gap="xs"
            align="center"
          >
            {renderCell(proposal)}
            {ranking && isBest[index] && <StatusPill label={ranking.label} tone="success" />}
          </Column>
        ))}
      </Row>
    </Column>
  );
}

function CellText(props: TextProps) {
  return (
    <Text
      variant="detail"
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
      style={styles.cellText}
      {...props}
    />
  );
}

export function ComparisonTable({ proposals }: { proposals: Proposal[] }) {
  const { t } = useTranslation();
  const isHourly = proposals.some((proposal) => proposal.hourly_rate);

  return (
    <RowGroup>
      <ComparisonRow
        label={t(isHourly ? 'proposals.terms.hourlyRate' : 'proposals.comparison.price')}
        proposals={proposals}
        renderCell={({ price, currency }) => (
          <CellText weight="semibold">{formatMoney(price, currency)}</CellText>
        )}
        ranking={{
          label: t('proposals.comparison.lowest'),
          getScore: ({ price }) => -Number(price),
        }}
      />
      <ComparisonRow
        label={t('proposals.comparison.rating')}
        proposals={proposals}
        renderCell={({ freelancer }) => (
          <Rating average={freelancer.rating_avg} count={freelancer.rating_count} />
        )}
        ranking={{
          label: t('proposals.comparison.highest'),
          getScore: ({ freelancer }) => freelancer.rating_avg,
        }}
      />
      {isHourly && (
        <ComparisonRow
          label={t('proposals.terms.weeklyLimit')}
          proposals={proposals}
          renderCell={(proposal) => <CellText>{describeWeeklyLimit(proposal)}</CellText>}
        />
      )}
      {!isHourly && (
        <ComparisonRow
          label={t('proposals.comparison.delivery')}
          proposals={proposals}
          renderCell={(proposal) => {
            const dueDate = getFinalDueDate(proposal);
            return dueDate && <CellText>{formatDate(dueDate)}</CellText>;
          }}
          ranking={{
            label: t('proposals.comparison.earliest'),
            getScore: (proposal) => -Date.parse(getFinalDueDate(proposal) ?? ''),
          }}
        />
      )}
      {!isHourly && (
        <ComparisonRow
          label={t('proposals.terms.milestones')}
          proposals={proposals}
          renderCell={({ milestones }) => (
            <CellText>{t('proposals.terms.milestoneCount', { count: milestones.length })}</CellText>
          )}
        />
      )}
      <ComparisonRow
        label={t('proposals.comparison.verification')}
        proposals={proposals}
        renderCell={({ freelancer }) => (
          <CellText color={freelancer.is_verified ? 'primary' : 'secondary'}>
            {t(`proposals.comparison.${freelancer.is_verified ? 'verified' : 'unverified'}`)}
          </CellText>
        )}
      />
      <ComparisonRow
        label={t('proposals.detail.coverLetter')}
        proposals={proposals}
        renderCell={(proposal) => (
          <UserText
            variant="caption"
            color="secondary"
            numberOfLines={8}
            maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
            style={styles.cellText}
          >
            {proposal.cover_letter}
          </UserText>
        )}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  cellText: { alignSelf: 'stretch' },
});
