export default function SentProposalsRoute() {
  const { t } = useTranslation();
  
  return (
    <>
      <Stack.Screen options={{ title: t('proposals.sent.title') }} />
      <SentProposalsScreen  />
    </>
  );
}
