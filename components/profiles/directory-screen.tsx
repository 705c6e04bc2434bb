import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DirectoryFilterButton } from '@/components/profiles/directory-filter-button';
import { FreelancerCard, FreelancerCardsSkeleton } from '@/components/profiles/freelancer-card';
import { useSkillSuggestions } from '@/components/profiles/use-skill-suggestions';
import { Chip, ChipBar } from '@/components/ui/choices';
import { Row } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { TabScreen, Toolbar } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { StateMessage } from '@/components/ui/state-message';
import { getDirectoryQuery, type DirectoryFilters } from '@/repositories/profile-repository';

const POPULAR_SKILL_COUNT = 12;

export function DirectoryScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.freelancers')}>
      <Directory />
    </TabScreen>
  );
}

/** The body of a TabScreen. */
export function Directory() {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<DirectoryFilters>({});

  function changeFilters(changes: DirectoryFilters) {
    setFilters((currentFilters) => ({ ...currentFilters, ...changes }));
  }

  return (
    <>
      <Toolbar>
        <Row>
          <SearchField
            placeholder={t('profiles.directory.search')}
            value={filters.search ?? ''}
            onSearch={(search) => changeFilters({ search: search || undefined })}
          />
          <DirectoryFilterButton filters={filters} onChange={changeFilters} />
        </Row>
        <SkillChips selectedSkill={filters.skill} onSelect={(skill) => changeFilters({ skill })} />
      </Toolbar>
      {/* Other filters make another list, which starts at its top. */}
      <FreelancerList
        key={JSON.stringify(filters)}
        filters={filters}
        onClear={() => setFilters({})}
      />
    </>
  );
}

type SkillChipsProps = { selectedSkill?: string; onSelect: (skill?: string) => void };

function SkillChips({ selectedSkill, onSelect }: SkillChipsProps) {
  const { t } = useTranslation();
  const skills = useSkillSuggestions().slice(0, POPULAR_SKILL_COUNT);
  const typedSkills = selectedSkill && !skills.includes(selectedSkill) ? [selectedSkill] : [];
  if (skills.length === 0 && !selectedSkill) return null;
  return (
    <ChipBar>
      {[undefined, ...typedSkills, ...skills].map((skill) => (
        <Chip
          key={skill ?? ''}
          label={skill ?? t('common.filters.any')}
          isSelected={skill === selectedSkill}
          onPress={() => onSelect(skill)}
        />
      ))}
    </ChipBar>
  );
}

function FreelancerList({ filters, onClear }: { filters: DirectoryFilters; onClear: () => void }) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getDirectoryQuery(filters));
  const empty = Object.values(filters).some(Boolean) ? (
    <StateMessage
      icon="search-outline"
      tone="neutral"
      title={t('profiles.directory.noMatchTitle')}
      message={t('jobs.feed.noMatchBody')}
      action={{ label: t('jobs.feed.clearFilters'), variant: 'secondary', onPress: onClear }}
    />
  ) : (
    <StateMessage
      icon="people-outline"
      title={t('profiles.directory.emptyTitle')}
      message={t('profiles.directory.emptyBody')}
      action={{ label: t('jobs.feed.refresh'), variant: 'secondary', onPress: query.refetch }}
    />
  );
  return (
    <PagedList
      query={query}
      renderItem={(freelancer) => <FreelancerCard freelancer={freelancer} />}
      empty={empty}
      skeleton={<FreelancerCardsSkeleton />}
    />
  );
}
