import { apiServer, http } from '@/dev/testing/api-server';
import type { SavedSearch } from '@/repositories/saved-search-repository';

export function createSavedSearch(overrides: Partial<SavedSearch> = {}): SavedSearch {
  return {
    id: 'search-1',
    sends_alerts: true,
    search: 'هوية بصرية',
    category_id: null,
    employer_id: null,
    budget_type: null,
    currency: null,
    budget_min: null,
    budget_max: null,
    posted_within_days: null,
    ...overrides,
  };
}

export function serveSavedSearches(searches: SavedSearch[]): void {
  apiServer.use(http.get('/saved-searches', ({ response }) => response(200).json(searches)));
}
