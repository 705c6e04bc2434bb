export function ProposalDetailScreen({ proposalId }: { proposalId: string }) {
  const query = useQuery(getProposalQuery(proposalId));
  const hireSheet = useHireSheet();
  return (
    <Screen>
      <QueryView query={query}>
        {(proposal) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <ProposalOverview proposal={proposal} />
              <ProposalContent proposal={proposal} />
              <EndProposalAction proposal={proposal} />
            </ScrollBody>
            <Footer>
              <ProposalActions proposal={proposal} onHire={() => hireSheet.open(proposal)} />
            </Footer>
          </>
        )}
      </QueryView>
      <PaymentSheet {...hireSheet.sheetProps} />
    </Screen>
  );
}

function ProposalOverview({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const { job, decline_reason: declineReason } = proposal;
  return (
    <>
      <Card>
        <Row justify="space-between">
          <ProposalStatusPill proposal={proposal} />
          <Text variant="caption" color="secondary">
            {joinDetails(
              formatTimeAgo(proposal.created_at),
              proposal.version > 1 && t('proposals.detail.edited'),
            )}
          </Text>
        </Row>
        {!proposal.is_author && <FreelancerHeading freelancer={proposal.freelancer} />}
        {!proposal.is_author && <Divider />}
        <Touchable onPress={() => router.push(`/jobs/${job.id}`)}>
          <Row>
            <Column grows>
              <JobHeading title={job.title} caption={describeBudget(job)} />
            </Column>
            <Icon name="chevron-forward" color="outline" />
          </Row>
        </Touchable>
      </Card>
      {proposal.allowed_actions.includes('withdraw') && (
        <Notice tone="success" message={t('proposals.detail.awaitingDecision')} />
      )}
      {proposal.is_author && declineReason && (
        <Notice tone="neutral" message={t(`proposals.detail.declineReason.${declineReason}`)} />
      )}
    </>
  );
}

function ProposalContent({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const { currency, hourly_rate: hourlyRate } = proposal;
  const grossKey = hourlyRate ? 'proposals.earnings.weeklyGross' : 'proposals.earnings.gross';
  return (
    <>
      <Section title={t('proposals.detail.coverLetter')}>
        <Card>
          <UserText selectable>{proposal.cover_letter}</UserText>
        </Card>
      </Section>
      <Section title={t(hourlyRate ? 'proposals.terms.hourly' : 'proposals.terms.milestones')}>
        {hourlyRate ? (
          <Card gap="sm">
<SummaryRow label={t('proposals.terms.hourlyRate')}><Money amount={hourlyRate} currency={currency} /></SummaryRow>
<SummaryRow label={t('proposals.terms.weeklyLimit')}>{describeWeeklyLimit(proposal)}</SummaryRow>
</Card>
        ) : (
          <RowGroup>
            {proposal.milestones.map((milestone, index) => (
              <MilestoneRow key={index} milestone={milestone} seq={index + 1} currency={currency} />
            ))}
          </RowGroup>
        )}
        <Card>
          {proposal.is_author ? (
            <EarningsSummary earnings={proposal.earnings} job={proposal.job} />
          ) : (
            <SummaryRow label={t(grossKey)} isTotal>
              <Money amount={proposal.earnings.gross} currency={currency} variant="title" />
            </SummaryRow>
          )}
        </Card>
      </Section>
    </>
  );
}
