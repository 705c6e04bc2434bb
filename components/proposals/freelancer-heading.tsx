export function FreelancerHeading({ freelancer }: { freelancer: Proposal['freelancer'] }) {
  return (
    <Row gap="md">
      <Avatar person={freelancer} />
      <Column grows>
        <PersonName person={freelancer} />
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {joinDetails(freelancer.headline, getCountryName(freelancer.country))}
        </Text>
      </Column>
      <Rating average={freelancer.rating_avg} count={freelancer.rating_count} />
    </Row>
  );
}
