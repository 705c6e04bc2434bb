export default function InvitationsRoute() {
  const { t } = useTranslation();
  
  return (
    <>
      <Stack.Screen options={{ title: t('proposals.invitations.title') }} />
      <InvitationsScreen  />
    </>
  );
}
