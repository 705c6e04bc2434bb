import type { ReactNode } from 'react';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

/** A number over its label. Figures share a Row equally. */
export function Figure({ label, value }: { label: string; value: ReactNode }) {
  return (
    <Column accessible grows align="center">
      {typeof value === 'string' ? (
        <Text variant="heading" align="center" direction="ltr">
          {value}
        </Text>
      ) : (
        value
      )}
      <Text variant="caption" color="secondary" align="center">
        {label}
      </Text>
    </Column>
  );
}
