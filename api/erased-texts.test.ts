import { unwrapReply } from '@/api/transport';
import { i18n } from '@/i18n';

function createReply<Data>(data: Data) {
  return Promise.resolve({ data, response: new Response() });
}

afterEach(() => i18n.changeLanguage('ar'));

it.each([
  ['ar', 'حساب محذوف', 'محتوى محذوف'],
  ['en', 'Deleted account', 'Deleted content'],
])('translates erased values at any depth into %s', async (locale, name, title) => {
  await i18n.changeLanguage(locale);
  const data = { results: [{ title: '[erased_text]', peer: { name: '[erased_name]' } }] };

  expect(await unwrapReply(createReply(data))).toEqual({ results: [{ title, peer: { name } }] });
});

it('leaves a text that only mentions an erased value', async () => {
  const reply = await unwrapReply(createReply({ text: 'What is [erased_name]?', file: null }));

  expect(reply).toEqual({ text: 'What is [erased_name]?', file: null });
});
