import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { useLocale } from '@/hooks/use-locale';
import { getSkillsQuery } from '@/repositories/profile-repository';

type Skill = Schemas['CatalogSkill'];
type SuggestionContext = { chosenSkills?: readonly string[]; categorySlug?: string };

/** Orders `skills` as the first of each category, then the second of each, and so on. */
function interleaveCategories(skills: Skill[]): Skill[] {
  const getIndexInCategory = (skill: Skill) =>
    skills.filter((other) => other.category_slug === skill.category_slug).indexOf(skill);
  return skills
    .map((skill) => ({ skill, index: getIndexInCategory(skill) }))
    .sort((first, second) => first.index - second.index)
    .map(({ skill }) => skill);
}

/** The catalog in the app's language. Skills related to `context` come first. */
export function useSkillSuggestions(context: SuggestionContext = {}): string[] {
  const { chosenSkills = [], categorySlug } = context;
  const locale = useLocale();
  const { data: skills = [] } = useQuery({ ...getSkillsQuery(), select: interleaveCategories });

  const isChosen = (skill: Skill) =>
    chosenSkills.includes(skill.name_ar) || chosenSkills.includes(skill.name_en);
  const relatedSlugs = [
    categorySlug,
    ...skills.filter(isChosen).map((skill) => skill.category_slug),
  ];
  const isRelated = (skill: Skill) => relatedSlugs.includes(skill.category_slug);

  return skills
    .filter((skill) => !isChosen(skill))
    .sort((first, second) => Number(isRelated(second)) - Number(isRelated(first)))
    .map((skill) => skill[`name_${locale}`]);
}
