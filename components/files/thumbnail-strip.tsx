import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AuthenticatedImage } from '@/components/files/authenticated-image';
import { Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { OPACITY, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

type ThumbnailStripProps = {
  paths: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
};

/** The viewer's position in a gallery, and the alternative to swiping for a screen reader. */
export function ThumbnailStrip({ paths, selectedIndex, onSelect }: ThumbnailStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="tablist" justify="center" gap="xs" wraps style={styles.strip}>
      {paths.map((path, index) => (
        <Touchable
          key={path}
          role="tab"
          aria-label={t('files.imagePosition', { number: index + 1, total: paths.length })}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
        >
          <AuthenticatedImage
            path={path}
            style={[styles.thumbnail, index === selectedIndex ? styles.selected : styles.dimmed]}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    strip: { padding: SPACING.lg },
    thumbnail: { width: SIZES.touchTarget, height: SIZES.touchTarget, borderRadius: RADIUS.input },
    selected: { borderWidth: SIZES.selectedBorder, borderColor: colors.onFill },
    dimmed: { opacity: OPACITY.pressed },
  }),
);
