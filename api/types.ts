import type { components, paths } from '@/api/schema';

export type Schemas = components['schemas'];

export type QueryParameters<Path extends keyof paths> = paths[Path] extends {
  get: { parameters: { query?: infer Query } };
}
  ? NonNullable<Query>
  : never;
