import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconAction } from '@/components/ui/button';
import { Chip } from '@/components/ui/choices';
import type { FieldProps } from '@/components/ui/field-frame';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

const TAG_SEPARATOR = /[,،\n]/;
const MAX_SUGGESTION_COUNT = 6;

export type TagsFieldProps = FieldProps & {
  value: string[];
  onChange: (tags: string[]) => void;
  placeholder?: string;
  /** Those that contain the typed text are offered. */
  suggestions?: readonly string[];
};

function includesTag(tags: readonly string[], tag: string): boolean {
  return tags.some((existingTag) => existingTag.toLowerCase() === tag.toLowerCase());
}

/** A comma, the return key or leaving the input turns the typed text into tags. */
export const TagsField = memo(function TagsField({
  value,
  onChange,
  suggestions = [],
  ...field
}: TagsFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const typedTag = text.trim().toLowerCase();
  const matchingSuggestions = suggestions
    .filter((tag) => tag.toLowerCase().includes(typedTag) && !includesTag(value, tag))
    .slice(0, MAX_SUGGESTION_COUNT);

  function addTags(typedText: string) {
    const tags = [...value];
    for (const tag of typedText.split(TAG_SEPARATOR).map((part) => part.trim())) {
      if (tag && !includesTag(tags, tag)) tags.push(tag);
    }
    if (tags.length > value.length) onChange(tags);
    setText('');
  }

  return (
    <Column gap="sm">
      <TextField
        {...field}
        value={text}
        onChangeText={(nextText) =>
          TAG_SEPARATOR.test(nextText) ? addTags(nextText) : setText(nextText)
        }
        onSubmitEditing={() => addTags(text)}
        onBlur={() => addTags(text)}
        submitBehavior="submit"
        suffix={
          typedTag ? (
            <IconAction
              icon="add-circle"
              label={t('common.actions.add')}
              onPress={() => addTags(text)}
            />
          ) : null
        }
      />
      {value.length > 0 && (
        <Row wraps>
          {value.map((tag) => (
            <Touchable
              key={tag}
              aria-label={t('common.actions.remove', { name: tag })}
              hitSlop={SPACING.xs}
              onPress={() => onChange(value.filter((existingTag) => existingTag !== tag))}
              style={styles.tag}
            >
              <Text variant="detail" weight="medium" color="primary">
                {tag}
              </Text>
              <Icon name="close" size="sm" color="primary" />
            </Touchable>
          ))}
        </Row>
      )}
      {matchingSuggestions.length > 0 && (
        <Row wraps>
          {matchingSuggestions.map((tag) => (
            <Chip
              key={tag}
              icon="add"
              label={tag}
              isSelected={false}
              onPress={() => addTags(tag)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
});

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    tag: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.full,
      backgroundColor: colors.primaryContainer,
    },
  }),
);
