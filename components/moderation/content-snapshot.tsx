import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { IconTile, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text, UserText } from '@/components/ui/text';
import type { ReportedKind } from '@/repositories/moderation-repository';

export const KIND_ICONS: Record<ReportedKind, IconName> = {
  job: 'briefcase-outline',
  profile: 'person-outline',
  review: 'star-outline',
  message: 'chatbubble-outline',
};

type ContentSnapshotProps = PropsWithChildren<{ kind: ReportedKind; title: string; text: string }>;

/** The content as it was when it was reported. `children` are its files. */
export function ContentSnapshot({ kind, title, text, children }: ContentSnapshotProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile name={KIND_ICONS[kind]} tone="neutral" />
        <Column grows>
          <UserText weight="medium" align="start">
            {title}
          </UserText>
          <Text variant="caption" color="secondary">
            {t(`moderation.kinds.${kind}`)}
          </Text>
        </Column>
      </Row>
      {text ? (
        <Card variant="inset">
          <UserText selectable variant="detail">
            {text}
          </UserText>
        </Card>
      ) : null}
      {children}
    </Card>
  );
}
