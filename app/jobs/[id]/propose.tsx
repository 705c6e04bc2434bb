export default function ProposeRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('proposals.form.title') }} />
      <ProposeScreen jobId={id} />
    </>
  );
}
