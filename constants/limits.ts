export const MAX_AMOUNT = 10_000_000;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_SKILL_LENGTH = 40;
