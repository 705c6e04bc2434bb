import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ImageViewer } from '@/components/files/image-viewer';
import { COVER_ASPECT_RATIO, PortfolioImage } from '@/components/profiles/portfolio-image';
import { PortfolioItemView } from '@/components/profiles/portfolio-item-view';
import { PortfolioOwnerFooter } from '@/components/profiles/portfolio-owner-footer';
import { ProfileLink } from '@/components/profiles/profile-link';
import { RowGroup } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Avatar, PersonName } from '@/components/ui/person';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { UserText } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import type { Attachment } from '@/repositories/file-repository';
import type { PortfolioItem } from '@/repositories/profile-repository';
import { isolateLeftToRight } from '@/utils/bidi';

// Beyond these an image is cropped in the list; the viewer shows all of it.
const ASPECT_RATIO_RANGE = { min: 2 / 3, max: 3 };
const IMAGE_SKELETON_HEIGHT = 260;

export function PortfolioItemScreen(props: { userId: string; itemId: string }) {
  return (
    <Screen>
      <PortfolioItemView {...props} skeleton={<ItemSkeleton />}>
        {(item, profile) => (
          <>
            <ScrollBody>
              <Column gap="sm">
                <UserText role="heading" variant="title" align="start">
                  {item.title}
                </UserText>
                <ProfileLink userId={profile.id} userRole="freelancer">
                  <Row style={{ minHeight: SIZES.touchTarget }}>
                    <Avatar person={profile} size="xs" />
                    <PersonName
                      person={profile}
                      variant="detail"
                      weight="medium"
                      color="secondary"
                    />
                  </Row>
                </ProfileLink>
                {item.description ? <UserText selectable>{item.description}</UserText> : null}
              </Column>
              {item.link ? <LinkRow link={item.link} /> : null}
              <Gallery item={item} />
            </ScrollBody>
            {profile.allowed_actions.includes('edit') && (
              <PortfolioOwnerFooter itemId={item.id} isFirst={item === profile.portfolio[0]} />
            )}
          </>
        )}
      </PortfolioItemView>
    </Screen>
  );
}

function ItemSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="70%" height={SPACING.xl} />
      <SkeletonBlock width="35%" />
      <SkeletonBlock />
      <SkeletonBlock height={IMAGE_SKELETON_HEIGHT} />
    </Skeleton>
  );
}

function LinkRow({ link }: { link: string }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="open-outline"
        title={t('profiles.portfolio.openLink')}
        subtitle={isolateLeftToRight(link)}
        onPress={() => Linking.openURL(link).catch(showErrorToast)}
      />
    </RowGroup>
  );
}

function getAspectRatio({ width, height }: Attachment): number {
  const ratio = width && height ? width / height : COVER_ASPECT_RATIO;
  return Math.min(Math.max(ratio, ASPECT_RATIO_RANGE.min), ASPECT_RATIO_RANGE.max);
}

function Gallery({ item }: { item: PortfolioItem }) {
  const { t } = useTranslation();
  const [viewedImage, setViewedImage] = useState<Attachment | null>(null);
  const total = item.images.length;
  return (
    <Column gap="md">
      {item.images.map((image, index) => (
        <Touchable
          key={image.id}
          aria-label={t('profiles.portfolio.viewImage', { number: index + 1, total })}
          onPress={() => setViewedImage(image)}
        >
          <PortfolioImage
            path={image.thumbnail_url ?? image.url}
            aspectRatio={getAspectRatio(image)}
          />
        </Touchable>
      ))}
      <ImageViewer
        image={viewedImage}
        gallery={item.images}
        title={item.title}
        onClose={() => setViewedImage(null)}
      />
    </Column>
  );
}
