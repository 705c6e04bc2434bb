import { useLocalSearchParams } from 'expo-router';

import { EditEntryScreen } from '@/components/timesheets/edit-entry-screen';

export default function EditEntryRoute() {
  const { id, entryId } = useLocalSearchParams<{ id: string; entryId: string }>();
  return <EditEntryScreen weekId={id} entryId={entryId} />;
}
