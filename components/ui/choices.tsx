import { selectionAsync } from 'expo-haptics';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, IconTile, type IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { MAX_FONT_SCALES, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

export type Option<Value extends string> = { value: Value; label: string };

/** A control that changes a selection, with the haptic tick for that. */
function Selectable({ onPress, ...props }: TouchableProps) {
  function handlePress() {
    void selectionAsync();
    onPress?.();
  }

  return <Touchable {...props} onPress={handlePress} />;
}

type SegmentedControlProps<Value extends string> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.segments}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Selectable
            key={value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={SPACING.xs}
            onPress={() => props.onChange(value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="detail"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'text' : 'secondary'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
            >
              {label}
            </Text>
          </Selectable>
        );
      })}
    </View>
  );
}

type ChipProps = { label: string; isSelected: boolean; onPress: () => void; icon?: IconName };

export function Chip({ label, isSelected, onPress, icon }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'text';
  return (
    <Selectable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={SPACING.xs}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {icon && <Icon name={icon} size="sm" color={color} />}
      <Text variant="detail" weight="medium" color={color}>
        {label}
      </Text>
    </Selectable>
  );
}

/** A row of chips that scrolls under the screen's gutters. */
export function ChipBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipBar}
      contentContainerStyle={styles.chipBarContent}
    >
      {children}
    </ScrollView>
  );
}

type ChoiceProps = {
  title: string;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  /** `card` stands alone; `row` goes in a RowGroup. */
  variant?: 'card' | 'row';
};

export function Choice(props: ChoiceProps) {
  const { title, description, icon, isSelected, onPress, isDisabled, variant = 'card' } = props;
  const styles = useStyles();
  const cardStyle = [styles.choiceCard, isSelected && styles.selectedChoiceCard];
  return (
    <Selectable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.choice, variant === 'card' && cardStyle]}
    >
      {icon && <IconTile name={icon} tone={isSelected ? 'primary' : 'neutral'} />}
      <Column grows>
        <Text weight={variant === 'card' ? 'semibold' : 'medium'}>{title}</Text>
        {description ? (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        ) : null}
      </Column>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size="lg"
        color={isSelected ? 'primary' : 'outline'}
      />
    </Selectable>
  );
}

type CheckboxProps = { label: string; value: boolean; onChange: (value: boolean) => void };

export function Checkbox({ label, value, onChange }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Selectable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.checkbox}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size="lg"
        color={value ? 'primary' : 'outline'}
      />
      <Text variant="detail">{label}</Text>
    </Selectable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    segments: {
      flexDirection: 'row',
      padding: SPACING.xs,
      borderRadius: RADIUS.input,
      backgroundColor: colors.divider,
    },
    segment: {
      flex: 1,
      minHeight: SIZES.touchTarget - 2 * SPACING.xs,
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.tag,
    },
    selectedSegment: { backgroundColor: colors.surface },
    chip: {
      flexShrink: 1,
      minHeight: SIZES.touchTarget - 2 * SPACING.xs,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.chip,
      borderWidth: SIZES.border,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    selectedChip: { borderColor: colors.fill, backgroundColor: colors.fill },
    chipBar: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
    // Without flexGrow, Android leaves a short row at the left of a right-to-left layout.
    chipBarContent: {
      flexGrow: 1,
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xs,
    },
    choice: {
      minHeight: SIZES.row,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingVertical: SPACING.sm,
    },
    choiceCard: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.lg,
      borderRadius: RADIUS.card,
      borderWidth: SIZES.selectedBorder,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    selectedChoiceCard: { borderColor: colors.primary },
    checkbox: {
      minHeight: SIZES.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
    },
  }),
);
