import { apiServer, createPageResponse, http } from '@/dev/testing/api-server';
import { createAttachment } from '@/dev/testing/files';
import type { FreelancerProfile, PortfolioItem } from '@/repositories/profile-repository';

export function createPortfolioItem(overrides: Partial<PortfolioItem> = {}): PortfolioItem {
  const url = '/portfolio-items/item-1/images/file-1';
  return {
    id: 'item-1',
    title: 'هوية محمصة قهوة',
    description: '',
    link: '',
    images: [
      createAttachment({
        name: 'cover.jpg',
        content_type: 'image/jpeg',
        url,
        thumbnail_url: `${url}?variant=thumbnail`,
      }),
    ],
    ...overrides,
  };
}

export function createFreelancerProfile(
  overrides: Partial<FreelancerProfile> = {},
): FreelancerProfile {
  return {
    id: 'freelancer-1',
    name: 'نورة الشمري',
    country: 'SA',
    avatar_url: '',
    is_verified: true,
    member_since: '2026-01-01T09:00:00Z',
    rating_avg: 0,
    rating_count: 0,
    rating_distribution: [0, 0, 0, 0, 0],
    headline: 'مصممة هويات بصرية',
    bio: 'أصمّم هويات للمقاهي.',
    skills: ['تصميم شعارات'],
    hourly_rate: '140.00',
    currency: 'SAR',
    portfolio: [createPortfolioItem()],
    allowed_actions: ['invite'],
    ...overrides,
  };
}

export function serveFreelancer(overrides: Partial<FreelancerProfile> = {}): FreelancerProfile {
  const profile = createFreelancerProfile(overrides);
  apiServer.use(
    http.get('/freelancers/{user_id}', ({ response }) => response(200).json(profile)),
    http.get('/reviews', ({ response }) => response.untyped(createPageResponse([]))),
  );
  return profile;
}
