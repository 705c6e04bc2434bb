/** `children` are the card's controls. */
export function ReceivedProposalCard({ proposal, children }: PropsWithChildren<{ proposal: Proposal }>) {
  const { t } = useTranslation();
  const isDecided = proposal.status !== 'submitted';
  return (
    <Card>
      <Touchable testID="received-proposal" onPress={() => router.push(`/proposals/${proposal.id}`)}>
        <Column gap="sm">
          <FreelancerHeading freelancer={proposal.freelancer} />
          {(isDecided || proposal.is_invited) && (
            <Row>
              {isDecided && <ProposalStatusPill proposal={proposal} />}
              {proposal.is_invited && <StatusPill label={t('proposals.invited')} tone="primary" />}
            </Row>
          )}
          <UserText variant="detail" color="secondary" numberOfLines={2}>
            {proposal.cover_letter}
          </UserText>
          <TermsPanel proposal={proposal} />
        </Column>
      </Touchable>
      {children}
    </Card>
  );
}
