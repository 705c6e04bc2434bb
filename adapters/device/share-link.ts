import { Platform, Share } from 'react-native';

import type { SharedLink } from '@/adapters/types';

export async function shareLink({ title, url }: SharedLink): Promise<void> {
  // Android ignores `url`, so there the link is part of the text.
  await Share.share(
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
  );
}
