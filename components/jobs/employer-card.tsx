import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { openProfile } from '@/components/profiles/profile-link';
import { Card, Section } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { Icon } from '@/components/ui/icon';
import { Column, Divider, Row } from '@/components/ui/layout';
import { Avatar, PersonName, Rating } from '@/components/ui/person';
import { Text } from '@/components/ui/text';
import { getCountryName } from '@/i18n/countries';

export function EmployerCard({ employer }: { employer: Schemas['JobEmployer'] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('jobs.detail.employer')}>
      <Card onPress={() => openProfile(employer.id, 'employer')}>
        <Row gap="md">
          <Avatar person={employer} />
          <Column grows>
            <PersonName person={employer} />
            <Row wraps>
              <Text variant="caption" color="secondary">
                {getCountryName(employer.country)}
              </Text>
              {employer.rating_count > 0 && (
                <Rating average={employer.rating_avg} count={employer.rating_count} />
              )}
            </Row>
          </Column>
          <Icon name="chevron-forward" color="outline" />
        </Row>
        <Divider />
        <Row wraps align="flex-start">
          <Figure label={t('jobs.detail.postedJobs')} value={String(employer.posted_job_count)} />
          <Figure label={t('jobs.detail.filledJobs')} value={String(employer.filled_job_count)} />
          {employer.hire_rate_percent !== null && (
            <Figure label={t('jobs.detail.hireRate')} value={`${employer.hire_rate_percent}%`} />
          )}
        </Row>
      </Card>
    </Section>
  );
}
