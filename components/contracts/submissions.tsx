import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { Schemas } from '@/api/types';
import { AttachmentList } from '@/components/files/attachment-list';
import { Card, Section } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { Text, UserText } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast';
import { formatDateTime } from '@/i18n/dates';

type Submission = Schemas['Submission'];

export function SubmissionDetails({ submission }: { submission: Submission }) {
  return (
    <Column gap="sm">
      {submission.note ? (
        <UserText variant="detail" selectable>
          {submission.note}
        </UserText>
      ) : null}
      {submission.links.map((url) => (
        <Card key={url} variant="inset" onPress={() => Linking.openURL(url).catch(showErrorToast)}>
          <Row>
            <Icon name="link-outline" color="primary" />
            <Text variant="detail" color="primary" direction="ltr" numberOfLines={1}>
              {url}
            </Text>
          </Row>
        </Card>
      ))}
      {submission.files.length > 0 && <AttachmentList attachments={submission.files} />}
      <RequestedChanges submission={submission} />
    </Column>
  );
}

export function RequestedChanges({ submission }: { submission?: Submission }) {
  const { t } = useTranslation();
  if (!submission?.change_reason) return null;
  return (
    <Notice
      tone="warning"
      icon="create-outline"
      title={t('contracts.submissions.requestedChanges')}
      message={submission.change_reason}
    />
  );
}

type SubmissionHistorySheetProps = SheetControlProps & { submissions: Submission[] };

export function SubmissionHistorySheet({ submissions, ...sheet }: SubmissionHistorySheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t('contracts.submissions.history')}>
      {submissions.map((submission, index) => (
        <Section
          key={submission.id}
          title={t('contracts.submissions.heading', {
            number: index + 1,
            time: formatDateTime(submission.created_at),
          })}
        >
          <Card>
            <SubmissionDetails submission={submission} />
          </Card>
        </Section>
      ))}
    </Sheet>
  );
}
