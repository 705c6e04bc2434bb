import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AttachmentList } from '@/components/files/attachment-list';
import { RowGroup, Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useOptionalUser } from '@/hooks/use-session';
import type { Attachment } from '@/repositories/file-repository';

export function JobAttachments({ attachments }: { attachments: readonly Attachment[] }) {
  const { t } = useTranslation();
  const user = useOptionalUser();
  if (attachments.length === 0) return null;
  return (
    <Section title={t('jobs.fields.attachments')}>
      {user ? (
        <AttachmentList attachments={attachments} />
      ) : (
        <RowGroup>
          <ListRow
            icon="lock-closed-outline"
            title={t('jobs.detail.signInForAttachments')}
            onPress={() => router.push('/sign-in')}
          />
        </RowGroup>
      )}
    </Section>
  );
}
