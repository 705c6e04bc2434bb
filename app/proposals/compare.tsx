export default function ComparisonRoute() {
  const { t } = useTranslation();
  const { ids } = useLocalSearchParams<{ ids?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('proposals.comparison.title') }} />
      <ComparisonScreen proposalIds={parseComparedIds(ids)} />
    </>
  );
}
