import { ProfileLink } from '@/components/profiles/profile-link';
import { joinDetails } from '@/components/proposals/descriptions';
import { Column, Row } from '@/components/ui/layout';
import { Avatar, PersonName, Rating } from '@/components/ui/person';
import { Text } from '@/components/ui/text';
import { getCountryName } from '@/i18n/countries';
import type { Proposal } from '@/repositories/proposal-repository';

export function FreelancerHeading({ freelancer }: { freelancer: Proposal['freelancer'] }) {
  return (
    <ProfileLink userId={freelancer.id} userRole="freelancer">
      <Row gap="md">
        <Avatar person={freelancer} />
        <Column grows>
          <Row justify="space-between" gap="xs" wraps>
            <PersonName person={freelancer} />
            <Rating average={freelancer.rating_avg} count={freelancer.rating_count} />
          </Row>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {joinDetails(freelancer.headline, getCountryName(freelancer.country))}
          </Text>
        </Column>
      </Row>
    </ProfileLink>
  );
}
