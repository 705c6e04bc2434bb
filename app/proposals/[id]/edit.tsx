export default function EditProposalRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('proposals.form.editTitle') }} />
      <EditProposalScreen proposalId={id} />
    </>
  );
}
