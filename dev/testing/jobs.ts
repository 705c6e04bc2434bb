import type { Schemas } from '@/api/types';
import { apiServer, http } from '@/dev/testing/api-server';
import type { Job } from '@/repositories/job-repository';

export const DESIGN_CATEGORY: Schemas['Category'] = {
  id: 'category-design',
  slug: 'design',
  name_ar: 'تصميم',
  name_en: 'Design',
  description_ar: 'التصميم الجرافيكي وواجهات الاستخدام',
  description_en: 'Graphic and UI/UX design',
  parent_id: null,
};

export function createJob(overrides: Partial<Job> = {}): Job {
  const description =
    'نفتتح فرعنا الأول في الرياض ونحتاج شعارًا ودليل ألوان وتصاميم للأكواب والقائمة.';
  return {
    id: 'job-1',
    title: 'تصميم هوية بصرية لمقهى مختص',
    description,
    excerpt: description,
    category_id: DESIGN_CATEGORY.id,
    skills: ['Illustrator'],
    budget_type: 'fixed',
    budget_min: '500.00',
    budget_max: '800.00',
    currency: 'SAR',
    deadline: null,
    attachments: [],
    status: 'open',
    proposal_count: 0,
    created_at: '2027-01-01T09:00:00Z',
    published_at: '2027-01-01T09:00:00Z',
    is_owner: false,
    is_removed: false,
    allowed_actions: [],
    employer: {
      id: 'employer-1',
      name: 'مقهى نجد',
      country: 'SA',
      avatar_url: '',
      is_verified: false,
      rating_avg: 4.9,
      rating_count: 18,
      posted_job_count: 4,
      filled_job_count: 3,
      hire_rate_percent: 75,
    },
    ...overrides,
  };
}

const SKILLS: Schemas['CatalogSkill'][] = [
  { category_slug: 'writing', name_ar: 'ترجمة', name_en: 'Translation' },
  { category_slug: 'design', name_ar: 'تصميم شعارات', name_en: 'Logo design' },
  { category_slug: 'design', name_ar: 'هوية بصرية', name_en: 'Branding' },
  { category_slug: 'design', name_ar: 'Figma', name_en: 'Figma' },
  { category_slug: 'design', name_ar: 'Illustrator', name_en: 'Illustrator' },
];

/** Serves the categories and their suggested skills. */
export function serveCategories(): void {
  apiServer.use(
    http.get('/categories', ({ response }) => response(200).json([DESIGN_CATEGORY])),
    http.get('/skills', ({ response }) => response(200).json(SKILLS)),
  );
}

export function serveJob(job: Job): void {
  apiServer.use(http.get('/jobs/{job_id}', ({ response }) => response(200).json(job)));
}
