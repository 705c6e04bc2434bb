import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { formatDatePattern, formatTime } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/durations';
import type { WeekEntry, WeekSummary } from '@/repositories/timesheet-repository';

type EntryListProps = { week: WeekSummary; entries: WeekEntry[] };

export function EntryList({ week, entries }: EntryListProps) {
  const { t } = useTranslation();
  const isEditable = week.allowed_actions.includes('edit_entries');

  function describeEntry({ start, is_manual: isManual }: WeekEntry): string {
    const parts = [formatDatePattern(start, 'EEEE'), formatTime(start)];
    return (isManual ? [...parts, t('timesheets.entries.manual')] : parts).join(' · ');
  }

  function openEntry(entry: WeekEntry) {
    router.push(`/weeks/${week.id}/edit-entry?entryId=${entry.id}`);
  }

  return (
    <RowGroup>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          icon={entry.is_manual ? 'create-outline' : 'timer-outline'}
          tone={entry.is_manual ? 'warning' : 'primary'}
          title={entry.note || t('timesheets.entries.untitled')}
          subtitle={describeEntry(entry)}
          trailing={
            <Text weight="semibold" style={styles.duration}>
              {formatMinutes(entry.minutes)}
            </Text>
          }
          onPress={isEditable ? () => openEntry(entry) : undefined}
        />
      ))}
      {entries.length === 0 && (
        <ListRow
          icon="time-outline"
          tone="neutral"
          title={t('timesheets.entries.empty')}
          subtitle={week.has_ended ? undefined : t(`timesheets.entries.emptyNote.${week.role}`)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ duration: { flexShrink: 0 } });
