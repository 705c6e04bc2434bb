import { StyleSheet } from 'react-native';

import { ProfileLink } from '@/components/profiles/profile-link';
import { Column, Row } from '@/components/ui/layout';
import { Avatar, PersonName, Rating } from '@/components/ui/person';
import { Text, UserText } from '@/components/ui/text';
import { useHasLargeText } from '@/components/ui/use-has-large-text';
import { SPACING } from '@/constants/theme';
import { getCountryName } from '@/i18n/countries';
import type { Proposal } from '@/repositories/proposal-repository';

export function FreelancerHeading({ freelancer }: { freelancer: Proposal['freelancer'] }) {
  const hasLargeText = useHasLargeText();
  return (
    <ProfileLink userId={freelancer.id} userRole="freelancer">
      <Row gap="md">
        <Avatar person={freelancer} />
        <Column grows>
          <Row justify="space-between" gap="xs" wraps>
            <PersonName person={freelancer} />
            <Rating average={freelancer.rating_avg} count={freelancer.rating_count} />
          </Row>
          <Row justify="space-between" wraps={hasLargeText} style={styles.details}>
            {freelancer.headline !== '' && (
              <UserText variant="caption" color="secondary" align="start" numberOfLines={1}>
                {freelancer.headline}
              </UserText>
            )}
            <Text variant="caption" color="secondary" style={styles.country}>
              {getCountryName(freelancer.country)}
            </Text>
          </Row>
        </Column>
      </Row>
    </ProfileLink>
  );
}

const styles = StyleSheet.create({
  details: { columnGap: SPACING.sm, rowGap: SPACING.none },
  country: { flexShrink: 0 },
});
