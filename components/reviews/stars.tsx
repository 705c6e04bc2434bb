import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormField } from '@/components/ui/form';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES } from '@/constants/theme';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

/** Fills from the start of the line. An average rounds to the nearest half star. */
export function Stars({ value }: { value: number }) {
  const { t } = useTranslation();
  const roundedValue = Math.round(value * 2) / 2;
  return (
    <Row accessible role="img" aria-label={t('reviews.starsLabel', { stars: value })} gap="none">
      {STAR_VALUES.map((stars) =>
        stars === roundedValue + 0.5 ? (
          <Icon key={stars} name="star-half" size="sm" color="star" />
        ) : (
          <Star key={stars} size="sm" isFilled={stars <= roundedValue} />
        ),
      )}
    </Row>
  );
}

function Star({ size, isFilled }: { size: 'sm' | 'xl'; isFilled: boolean }) {
  if (isFilled) return <Icon name="star" size={size} color="star" />;
  return <Icon name="star-outline" size={size} color="outline" />;
}

/** A Form field whose value is 1 to 5, or 0 before a choice. */
export function StarsField({ name }: { name: string }) {
  const { t } = useTranslation();
  const { value, error, onChange } = useFormField<number>(name);
  const selectedStars = STAR_VALUES.find((stars) => stars === value);

  function selectStars(stars: number) {
    void selectionAsync();
    onChange(stars);
  }

  return (
    <Column gap="xs" align="center">
      <Row role="radiogroup" aria-label={t('reviews.stars')} gap="xs">
        {STAR_VALUES.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={`${t('reviews.starsLabel', { stars })}: ${t(`reviews.starNames.${stars}`)}`}
            aria-checked={stars === value}
            onPress={() => selectStars(stars)}
            style={styles.star}
          >
            <Star size="xl" isFilled={stars <= value} />
          </Touchable>
        ))}
      </Row>
      {selectedStars ? (
        <Text weight="semibold">{t(`reviews.starNames.${selectedStars}`)}</Text>
      ) : (
        <Text
          role={error ? 'alert' : undefined}
          color={error ? 'danger' : 'secondary'}
          align="center"
        >
          {t('reviews.chooseStars')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  star: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
