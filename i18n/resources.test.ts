import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

import { resources } from '@/i18n/resources';

const ARABIC_PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];

function listKeys(strings: object, prefix = ''): string[] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? `${prefix}${key}` : listKeys(value, `${prefix}${key}.`),
  );
}

it.each(['ar', 'en'] as const)('has text in %s for every error code of the API', (locale) => {
  const schema = parse(readFileSync('server/openapi.yaml', 'utf8'));
  const { errors } = resources[locale];

  const missingCodes = schema.components.schemas.ErrorCode.enum.filter(
    (code: string) => !(code in errors || `${code}_other` in errors),
  );

  expect(missingCodes).toEqual([]);
});

it('has all six Arabic forms of every plural', () => {
  const keys = listKeys(resources.ar.translation);

  const missingKeys = keys
    .filter((key) => key.endsWith('_few') || key.endsWith('_one'))
    .flatMap((key) => ARABIC_PLURAL_FORMS.map((form) => key.replace(/[a-z]+$/, form)))
    .filter((key) => !keys.includes(key));

  expect(missingKeys).toEqual([]);
});
