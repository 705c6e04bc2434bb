import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { isSocketReadyStore } from '@/api/socket';
import { useIsPeerTyping } from '@/components/chat/use-is-peer-typing';
import { ProfileLink } from '@/components/profiles/profile-link';
import { Column, Row } from '@/components/ui/layout';
import { Avatar, PersonName } from '@/components/ui/person';
import { Text } from '@/components/ui/text';
import { SIZES } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { useStore } from '@/hooks/use-store';
import type { Chat } from '@/repositories/chat-repository';

// A native header has a fixed height, which larger text would overflow.
const MAX_HEADER_FONT_SCALE = 1.1;
// It also does not limit its title's width, so a long name would overlap its buttons.
const HEADER_BUTTONS_WIDTH = 3 * SIZES.touchTarget;

export function ChatHeader({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const isPeerTyping = useIsPeerTyping(chat.id);
  const isOnline = useIsOnline();
  const isSocketReady = useStore(isSocketReadyStore);
  const maxWidth = useWindowDimensions().width - HEADER_BUTTONS_WIDTH;

  function getSubtitle(): string {
    if (isPeerTyping) return t('chat.typing');
    return isOnline && !isSocketReady ? t('chat.connecting') : t(`chat.roles.${chat.peer_role}`);
  }

  return (
    <ProfileLink userId={chat.peer.id} userRole={chat.peer_role}>
      <Row style={{ maxWidth }}>
        <Avatar person={chat.peer} size="sm" />
        <Column style={styles.titles}>
          <PersonName person={chat.peer} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} />
          <Text
            aria-live="polite"
            variant="label"
            weight="regular"
            color={isPeerTyping ? 'primary' : 'secondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {getSubtitle()}
          </Text>
        </Column>
      </Row>
    </ProfileLink>
  );
}

const styles = StyleSheet.create({
  titles: { flexShrink: 1 },
});
