/** The price and the schedule on one line. */
export function TermsPanel({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  return (
    <Card variant="inset">
      <Row justify="space-between" wraps>
        <Row gap="xs">
          <Money amount={proposal.price} currency={proposal.currency} />
          {proposal.hourly_rate && <Text variant="caption">{t('proposals.perHour')}</Text>}
        </Row>
        <Text variant="caption" color="secondary">
          {describeSchedule(proposal)}
        </Text>
      </Row>
    </Card>
  );
}
