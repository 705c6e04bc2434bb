import type { User } from '@/api/session';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    name: 'سلمى عادل',
    email: 'salma@example.com',
    has_unverified_email: false,
    phone: null,
    country: 'SA',
    locale: 'ar',
    active_role: 'freelancer',
    is_agent: false,
    verify_status: 'none',
    avatar_url: '',
    default_currency: 'SAR',
    has_password: true,
    terms_version: '2027-01',
    suspension: null,
    deletion_requested_at: null,
    created_at: '2027-01-01T09:00:00Z',
    ...overrides,
  };
}
