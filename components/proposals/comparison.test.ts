import {
  markBestScores,
  parseComparedIds,
  toggleComparedId,
} from '@/components/proposals/comparison';

it.each([
  [['a'], 'b', ['a', 'b']],
  [['a', 'b'], 'a', ['b']],
  [['a', 'b', 'c'], 'd', ['a', 'b', 'c']],
])('toggles within %j the id %s', (ids, toggledId, expected) => {
  expect(toggleComparedId(ids, toggledId)).toEqual(expected);
});

it('parses at most three distinct ids', () => {
  expect(parseComparedIds('a,a,,b,c,d')).toEqual(['a', 'b', 'c']);
});

it.each([
  [
    [1, 3, 2],
    [false, true, false],
  ],
  [
    [3, 3, 2],
    [true, true, false],
  ],
  [
    [2, 2],
    [false, false],
  ],
])('marks the best of the scores %j', (scores, expected) => {
  expect(markBestScores(scores)).toEqual(expected);
});
