import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getApiUrl } from '@/api/transport';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text, type TextProps } from '@/components/ui/text';
import { AVATAR_SIZES, RADIUS, type TextVariant, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

type Person = { name: string; avatar_url?: string; is_verified?: boolean };
type AvatarSize = keyof typeof AVATAR_SIZES;

const AVATAR_TONES: Tone[] = ['primary', 'success', 'warning'];
const INITIAL_VARIANTS: Record<AvatarSize, TextVariant> = {
  xs: 'label',
  sm: 'body',
  md: 'title',
  lg: 'display',
};

export function Avatar({ person, size = 'md' }: { person: Person; size?: AvatarSize }) {
  const colors = useColors();
  const [firstLetter = ''] = person.name.trim();
  // An isolated heh looks like the Arabic digit five, so a tatweel gives it its initial form.
  const initial = firstLetter === 'ه' ? 'هـ' : firstLetter;
  const tone = AVATAR_TONES[person.name.length % AVATAR_TONES.length] ?? 'primary';
  const dimensions = { width: AVATAR_SIZES[size], height: AVATAR_SIZES[size] };

  return (
    <View
      aria-hidden
      style={[styles.avatar, dimensions, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Text
        variant={INITIAL_VARIANTS[size]}
        weight="semibold"
        color={tone}
        align="center"
        allowFontScaling={false}
      >
        {initial}
      </Text>
      {person.avatar_url ? (
        <Image
          source={getApiUrl(person.avatar_url)}
          cachePolicy="memory-disk"
          recyclingKey={person.avatar_url}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

export function PersonName({ person, ...textProps }: TextProps & { person: Person }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.name}>
      <Text weight="semibold" numberOfLines={1} {...textProps}>
        {person.name}
      </Text>
      {person.is_verified && (
        <View accessible role="img" aria-label={t('common.person.verified')}>
          <Icon name="checkmark-circle" size="sm" color="primary" />
        </View>
      )}
    </Row>
  );
}

export function Rating({ average, count }: { average: number; count: number }) {
  const { t } = useTranslation();
  if (count === 0) {
    return (
      <Text variant="caption" color="secondary" style={styles.fixedWidth}>
        {t('common.person.noRating')}
      </Text>
    );
  }
  const formattedAverage = average.toFixed(1);
  return (
    <Row
      accessible
      role="img"
      aria-label={t('common.person.rating', { average: formattedAverage, total: count })}
      gap="xs"
    >
      <Icon name="star" size="sm" color="star" />
      <Text variant="caption" weight="semibold">
        {formattedAverage}
      </Text>
      <Text variant="caption" color="secondary">{`(${count})`}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: { justifyContent: 'center', borderRadius: RADIUS.full, overflow: 'hidden' },
  name: { flexShrink: 1 },
  fixedWidth: { flexShrink: 0 },
});
