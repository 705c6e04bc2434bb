export default function ProposalDetailRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('proposals.detail.title') }} />
      <ProposalDetailScreen proposalId={id} />
    </>
  );
}
