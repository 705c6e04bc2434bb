import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconAction } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Input } from '@/components/ui/input';
import { Row } from '@/components/ui/layout';
import { useHasLargeText } from '@/components/ui/use-has-large-text';
import { MAX_SEARCH_LENGTH } from '@/constants/limits';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useDebounce } from '@/hooks/use-debounce';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { createStylesHook } from '@/hooks/use-theme';

type SearchFieldProps = { placeholder: string; value: string; onSearch: (text: string) => void };

/** Holds the keystrokes itself, and calls `onSearch` when typing pauses. It grows in a Row. */
export function SearchField({ placeholder, value, onSearch }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const [text, setText] = useState(value);
  const debouncedText = useDebounce(text);

  const reportText = useStableCallback((nextText: string) => {
    if (nextText !== value) onSearch(nextText);
  });
  const adoptValue = useStableCallback((nextValue: string) => {
    if (nextValue !== debouncedText) setText(nextValue);
  });
  useEffect(() => reportText(debouncedText), [reportText, debouncedText]);
  useEffect(() => adoptValue(value), [adoptValue, value]);

  return (
    <Row style={styles.box}>
      <Icon name="search-outline" color="secondary" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        // At large text `placeholder` is wider than the input, which clips it inside a word.
        placeholder={hasLargeText ? t('common.actions.search') : placeholder}
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
        enterKeyHint="search"
        autoCorrect={false}
      />
      {text !== '' && (
        <IconAction
          icon="close-circle"
          color="outline"
          label={t('common.actions.clear')}
          onPress={() => setText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    box: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: SIZES.touchTarget + SPACING.xs,
      paddingStart: SPACING.md,
      borderRadius: RADIUS.input,
      borderWidth: SIZES.border,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
  }),
);
