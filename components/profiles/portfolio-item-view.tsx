import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/screen';
import { NotFoundState } from '@/components/ui/state-message';
import {
  getFreelancerQuery,
  type FreelancerProfile,
  type PortfolioItem,
} from '@/repositories/profile-repository';

type PortfolioItemViewProps = {
  userId: string;
  itemId: string;
  skeleton: ReactNode;
  children: (item: PortfolioItem, profile: FreelancerProfile) => ReactNode;
};

/** A QueryView of one portfolio item, which arrives with its owner's profile. */
export function PortfolioItemView({ userId, itemId, skeleton, children }: PortfolioItemViewProps) {
  const query = useQuery(getFreelancerQuery(userId));
  return (
    <QueryView query={query} skeleton={skeleton}>
      {(profile) => {
        const item = profile.portfolio.find(({ id }) => id === itemId);
        return item ? (
          children(item, profile)
        ) : (
          <ScrollBody>
            <NotFoundState />
          </ScrollBody>
        );
      }}
    </QueryView>
  );
}
