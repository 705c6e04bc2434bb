export function ProposeScreen({ jobId }: { jobId: string }) {
  const query = useQuery(getEligibilityQuery(jobId));
  return (
    <Screen>
      <QueryView query={query}>{(eligibility) => <NewProposal eligibility={eligibility} />}</QueryView>
    </Screen>
  );
}

function NewProposal({ eligibility }: { eligibility: Schemas['ProposalEligibility'] }) {
  const { t } = useTranslation();
  const { job, proposal_id: proposalId } = eligibility;
  const refusal = describeRefusal(eligibility);
  const showsForm = useHasBeenTrue(refusal === null);

  async function sendProposal(terms: ProposalTerms) {
    const proposal = await submitProposal(job.id, terms);
    showSuccessToast(t('proposals.form.submitted'));
    router.replace(`/proposals/${proposal.id}`);
  }

  if (showsForm) return <ProposalForm job={job} onSubmit={sendProposal} />;

  const action = proposalId
    ? {
        label: t('proposals.actions.openOwn'),
        onPress: () => router.replace(`/proposals/${proposalId}`),
      }
    : { label: t('common.actions.back'), onPress: navigateBack };
  return (
    <ScrollBody>
      <StateMessage
        icon="document-text-outline"
        title={t('proposals.form.blockedTitle')}
        message={refusal ?? undefined}
        action={action}
      />
    </ScrollBody>
  );
}
