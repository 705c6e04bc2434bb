export default function JobProposalsRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('proposals.received.title') }} />
      <JobProposalsScreen jobId={id} />
    </>
  );
}
