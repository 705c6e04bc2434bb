import { Text } from '@/components/ui/text';
import { formatMonth } from '@/i18n/dates';

/** The title of one month's group in a list of transactions or documents. */
export function MonthHeading({ time }: { time: string }) {
  return (
    <Text role="heading" variant="detail" weight="semibold" color="secondary">
      {formatMonth(time)}
    </Text>
  );
}
