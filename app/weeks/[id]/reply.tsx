import { useLocalSearchParams } from 'expo-router';

import { WeekCommentScreen } from '@/components/timesheets/week-comment-screen';

export default function ReplyToQueryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WeekCommentScreen weekId={id} kind="reply" />;
}
