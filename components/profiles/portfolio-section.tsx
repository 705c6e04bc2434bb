import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PortfolioImage } from '@/components/profiles/portfolio-image';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text, UserText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { createStylesHook } from '@/hooks/use-theme';
import type { FreelancerProfile, PortfolioItem } from '@/repositories/profile-repository';

const COLLAPSED_ITEM_COUNT = 4;

export function PortfolioSection({ profile }: { profile: FreelancerProfile }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const expansion = useDisclosure();
  const { portfolio } = profile;
  const canEdit = profile.allowed_actions.includes('edit');
  const shownItems = expansion.isOpen ? portfolio : portfolio.slice(0, COLLAPSED_ITEM_COUNT);
  if (portfolio.length === 0 && !canEdit) return null;

  return (
    <Section title={t('profiles.portfolio.title')}>
      <Card gap="sm">
        {portfolio.length === 0 ? (
          <Text variant="detail" color="secondary">
            {t('profiles.portfolio.empty')}
          </Text>
        ) : (
          <Row gap="none" align="flex-start" wraps style={styles.grid}>
            {shownItems.map((item) => (
              <PortfolioTile key={item.id} userId={profile.id} item={item} />
            ))}
          </Row>
        )}
        {shownItems.length < portfolio.length && (
          <Button
            variant="plain"
            isCompact
            label={t('profiles.portfolio.showAll', { total: portfolio.length })}
            onPress={expansion.open}
          />
        )}
        {canEdit && (
          <Button
            variant="secondary"
            isCompact
            icon="add"
            label={t('profiles.portfolio.add')}
            onPress={() => router.push('/profile/portfolio/new')}
          />
        )}
      </Card>
    </Section>
  );
}

function PortfolioTile({ userId, item }: { userId: string; item: PortfolioItem }) {
  const styles = useStyles();
  const coverUrl = item.images[0]?.thumbnail_url;
  return (
    <Touchable
      aria-label={item.title}
      onPress={() => router.push(`/freelancers/${userId}/portfolio/${item.id}`)}
      style={styles.tile}
    >
      <View>
        {coverUrl ? <PortfolioImage path={coverUrl} /> : null}
        {item.images.length > 1 && (
          <Row gap="xs" style={styles.imageCount}>
            <Icon name="images-outline" size="sm" color="onInverseSurface" />
            <Text variant="label" color="onInverseSurface">
              {String(item.images.length)}
            </Text>
          </Row>
        )}
      </View>
      <UserText variant="detail" weight="medium" align="start" numberOfLines={2}>
        {item.title}
      </UserText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    grid: { margin: -SPACING.xs, rowGap: SPACING.xs },
    tile: { width: '50%', gap: SPACING.xs, padding: SPACING.xs },
    imageCount: {
      position: 'absolute',
      bottom: SPACING.sm,
      end: SPACING.sm,
      paddingHorizontal: SPACING.sm,
      borderRadius: RADIUS.full,
      backgroundColor: colors.inverseSurface,
    },
  }),
);
