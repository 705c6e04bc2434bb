import { Image, type ImageProps } from 'expo-image';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createAuthorizationHeaders, renewAccessToken } from '@/api/client';
import { sessionStore } from '@/api/session';
import { getApiUrl } from '@/api/transport';
import { Icon } from '@/components/ui/icon';
import { useIsOnline } from '@/hooks/use-is-online';
import { useStore } from '@/hooks/use-store';

type AuthenticatedImageProps = Pick<ImageProps, 'contentFit'> & {
  /** An API path, such as an attachment's `thumbnail_url`. */
  path: string;
  /** Without a label the image is decorative. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

export function AuthenticatedImage({ path, label, style, ...props }: AuthenticatedImageProps) {
  const session = useStore(sessionStore);
  const token = session?.access;
  const userId = session?.user.id;
  // A failed image loads again with a new token, or when the network returns.
  const attemptKey = `${path} ${token} ${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  const renewedPathRef = useRef<string | null>(null);

  const source = useMemo(
    () => ({
      uri: getApiUrl(path),
      headers: createAuthorizationHeaders(token),
      cacheKey: `${userId} ${path}`,
    }),
    [path, token, userId],
  );

  // The error has no status, so an image's first failure counts as an expired token.
  async function handleError() {
    setFailedAttemptKey(attemptKey);
    if (!token || renewedPathRef.current === path) return;
    renewedPathRef.current = path;
    await renewAccessToken(token).catch(() => (renewedPathRef.current = null));
  }

  return (
    <View aria-hidden={!label} style={[styles.frame, style]}>
      {failedAttemptKey === attemptKey ? (
        <Icon name="image-outline" size="lg" color="outline" />
      ) : (
        <Image
          {...props}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          source={source}
          // An agent sees other people's evidence, which must not stay on the phone.
          cachePolicy={session?.user.is_agent ? 'memory' : 'memory-disk'}
          recyclingKey={path}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
