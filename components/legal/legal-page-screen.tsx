import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';

import { describeVersion } from '@/components/legal/describe-version';
import { StatusPill } from '@/components/ui/badges';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { getLegalPageQuery } from '@/repositories/legal-repository';

const SKELETON_SECTION_COUNT = 3;

function PageSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="80%" />
      <Card gap="xl">
        {Array.from({ length: SKELETON_SECTION_COUNT }, (_, index) => (
          <Column key={index} gap="lg">
            <SkeletonBlock width="40%" height={SPACING.lg} />
            <SkeletonBlock />
            <SkeletonBlock />
            <SkeletonBlock width="60%" />
          </Column>
        ))}
      </Card>
    </Skeleton>
  );
}

export function LegalPageScreen({ slug }: { slug: string }) {
  const query = useQuery(getLegalPageQuery(slug));
  return (
    <Screen>
      <QueryView query={query} skeleton={<PageSkeleton />}>
        {(page) => (
          <ScrollBody onRefresh={query.refetch}>
            <Stack.Screen options={{ title: page.title }} />
            <Column gap="sm">
              <Text color="secondary">{page.summary}</Text>
              <StatusPill tone="primary" label={describeVersion(page.version)} />
            </Column>
            <Card gap="xl">
              {page.sections.map(({ heading, paragraphs }) => (
                <Column key={heading} gap="sm">
                  <Text role="heading" variant="heading">
                    {heading}
                  </Text>
                  {paragraphs.map((paragraph) => (
                    <Text key={paragraph} selectable>
                      {paragraph}
                    </Text>
                  ))}
                </Column>
              ))}
            </Card>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
