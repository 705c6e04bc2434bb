export function EditProposalScreen({ proposalId }: { proposalId: string }) {
  const query = useQuery(getProposalQuery(proposalId));
  return (
    <Screen>
      <QueryView query={query}>{(proposal) => <ProposalEditor proposal={proposal} />}</QueryView>
    </Screen>
  );
}

function ProposalEditor({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const showsForm = useHasBeenTrue(proposal.allowed_actions.includes('edit'));

  async function saveProposal(terms: ProposalTerms) {
    await editProposal(proposal.id, terms);
    showSuccessToast(t('proposals.form.saved'));
    navigateBack();
  }

  if (showsForm) {
    return <ProposalForm job={proposal.job} proposal={proposal} onSubmit={saveProposal} />;
  }
  return (
    <ScrollBody>
      <StateMessage
        icon="lock-closed-outline"
        tone="neutral"
        title={t('proposals.form.lockedTitle')}
        action={{ label: t('common.actions.back'), onPress: navigateBack }}
      />
    </ScrollBody>
  );
}
