import { Card } from '@/components/ui/card';
import { IconTile, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';

type SummaryCardProps = { icon: IconName; tone?: Tone; title: string; message: string };

/** Introduces a settings screen. */
export function SummaryCard({ icon, tone, title, message }: SummaryCardProps) {
  return (
    <Card>
      <Row gap="md">
        <IconTile name={icon} tone={tone} />
        <Column grows>
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </Column>
      </Row>
      <Text variant="detail" color="secondary">
        {message}
      </Text>
    </Card>
  );
}
