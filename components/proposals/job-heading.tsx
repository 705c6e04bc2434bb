import { Column } from '@/components/ui/layout';
import { Text, UserText } from '@/components/ui/text';

export function JobHeading({ title, caption }: { title: string; caption: string }) {
  return (
    <Column>
      <UserText role="heading" variant="heading" align="start">
        {title}
      </UserText>
      <Text variant="caption" color="secondary">
        {caption}
      </Text>
    </Column>
  );
}
