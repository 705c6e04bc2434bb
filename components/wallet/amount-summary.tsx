import type { PropsWithChildren } from 'react';

import { Card } from '@/components/ui/card';
import { IconTile, type IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';

type AmountSummaryProps = PropsWithChildren<{ icon: IconName; tone: Tone; title: string }>;

/** The top card of a transaction's screen. `children` are its amount and status. */
export function AmountSummary({ icon, tone, title, children }: AmountSummaryProps) {
  return (
    <Card>
      <Column align="center" gap="xs">
        <IconTile name={icon} tone={tone} />
        <Text weight="medium" align="center">
          {title}
        </Text>
        {children}
      </Column>
    </Card>
  );
}
