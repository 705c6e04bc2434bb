import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-theme';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle-outline',
  success: 'shield-checkmark',
  warning: 'time-outline',
  danger: 'alert-circle',
};

type NoticeProps = PropsWithChildren<{
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
}>;

export function Notice({ message, title, tone = 'primary', icon, children }: NoticeProps) {
  const colors = useColors();
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} />
      <Column grows gap="xs">
        {title ? (
          <Text variant="detail" weight="semibold" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="detail" color={tone}>
          {message}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.input },
});
