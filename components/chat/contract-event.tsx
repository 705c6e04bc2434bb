import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Direction } from '@/constants/locales';
import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useDirection } from '@/hooks/use-locale';
import { useColors } from '@/hooks/use-theme';
import { i18n } from '@/i18n';
import { formatMoney } from '@/i18n/money';
import { detectTextDirection, isolateText } from '@/utils/bidi';

type ContractEvent = Schemas['ContractEvent'];

const EVENT_TONES: Record<ContractEvent['kind'], Tone> = {
  funded: 'primary',
  submitted: 'warning',
  changes_requested: 'warning',
  released: 'success',
  refunded: 'neutral',
  disputed: 'danger',
  dispute_resolved: 'primary',
  paused: 'warning',
  resumed: 'primary',
  completed: 'success',
  cancelled: 'neutral',
};

export function describeContractEvent(event: ContractEvent, direction: Direction): string {
  const { kind, title, amount, currency } = event;
  const sentence = i18n.t(`chat.events.${kind}`, {
    context: title ? 'milestone' : undefined,
    title: isolateText(title, detectTextDirection(title, direction)),
  });
  return amount ? `${sentence} · ${formatMoney(amount, currency)}` : sentence;
}

export function ContractEventPill({ event }: { event: ContractEvent }) {
  const colors = useColors();
  const direction = useDirection();
  const tone = EVENT_TONES[event.kind];
  return (
    <Column style={[styles.pill, { backgroundColor: colors[`${tone}Container`] }]}>
      <Text variant="label" color={tone} align="center">
        {describeContractEvent(event, direction)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
});
