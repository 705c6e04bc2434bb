import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MilestoneRow } from '@/components/proposals/milestone-row';
import { MilestoneSheet } from '@/components/proposals/milestone-sheet';
import {
  MAX_MILESTONE_COUNT,
  upsertMilestone,
  type MilestoneValues,
} from '@/components/proposals/proposal-values';
import { RowGroup } from '@/components/ui/card';
import { FieldFrame } from '@/components/ui/field-frame';
import { useFormField } from '@/components/ui/form';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { Currency } from '@/i18n/money';

/** The sheet keeps showing this milestone while it closes, after the list has changed. */
type Selection = { index: number; milestone?: MilestoneValues };

export function MilestonesField({ currency }: { currency: Currency }) {
  const { t } = useTranslation();
  const { value: milestones, error, onChange } = useFormField<MilestoneValues[]>('milestones');
  const sheet = useDisclosure();
  const [selection, setSelection] = useState<Selection>({ index: 0 });

  function openMilestone(index: number) {
    setSelection({ index, milestone: milestones[index] });
    sheet.open();
  }

  function changeMilestones(nextMilestones: MilestoneValues[]) {
    // A second tap on the closing sheet would apply `selection.index` to the changed list.
    if (!sheet.isOpen) return;
    onChange(nextMilestones);
    sheet.close();
  }

  return (
    <FieldFrame
      label={t('proposals.terms.milestones')}
      hint={milestones.length === 0 ? t('proposals.form.milestonesHint') : undefined}
      error={error}
    >
      <RowGroup>
        {milestones.map((milestone, index) => (
          <MilestoneRow
            key={index}
            milestone={milestone}
            seq={index + 1}
            currency={currency}
            onPress={() => openMilestone(index)}
          />
        ))}
        {milestones.length < MAX_MILESTONE_COUNT && (
          <Touchable onPress={() => openMilestone(milestones.length)} style={styles.addRow}>
            <Icon name="add-circle-outline" size="lg" color="primary" />
            <Text weight="medium" color="primary">
              {t('proposals.form.addMilestone')}
            </Text>
          </Touchable>
        )}
      </RowGroup>
      <MilestoneSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        milestone={selection.milestone}
        currency={currency}
        onSave={(values) => changeMilestones(upsertMilestone(milestones, selection.index, values))}
        onRemove={() =>
          changeMilestones(milestones.filter((_, index) => index !== selection.index))
        }
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  addRow: { minHeight: SIZES.row, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
