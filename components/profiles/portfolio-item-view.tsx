import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { NotFoundState } from '@/components/ui/state-message';
import {
  getFreelancerQuery,
  type FreelancerProfile,
  type PortfolioItem,
} from '@/repositories/profile-repository';

type PortfolioItemViewProps = {
  userId: string;
  itemId: string;
  children: (item: PortfolioItem, profile: FreelancerProfile) => ReactNode;
};

/** A QueryView of one portfolio item, which arrives with its owner's profile. */
export function PortfolioItemView({ userId, itemId, children }: PortfolioItemViewProps) {
  const query = useQuery(getFreelancerQuery(userId));
  return (
    <QueryView query={query}>
      {(profile) => {
        const item = profile.portfolio.find(({ id }) => id === itemId);
        return item ? children(item, profile) : <NotFoundState />;
      }}
    </QueryView>
  );
}
