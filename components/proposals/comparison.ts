export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 3;

/** Adds no id once `ids` has MAX_COMPARED_COUNT entries. */
export function toggleComparedId(ids: string[], toggledId: string): string[] {
  if (ids.includes(toggledId)) return ids.filter((id) => id !== toggledId);
  return ids.length < MAX_COMPARED_COUNT ? [...ids, toggledId] : ids;
}

export function parseComparedIds(parameter: string | undefined): string[] {
  return [...new Set(parameter?.split(',').filter(Boolean))].slice(0, MAX_COMPARED_COUNT);
}

/** Marks the highest scores. Marks none when all scores are equal. */
export function markBestScores(scores: number[]): boolean[] {
  const bestScore = Math.max(...scores);
  const isTie = scores.every((score) => score === bestScore);
  return scores.map((score) => !isTie && score === bestScore);
}
