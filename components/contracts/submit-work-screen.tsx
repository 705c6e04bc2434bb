import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import type { Schemas } from '@/api/types';
import {
  MilestoneFormScreen,
  type MilestoneRouteProps,
} from '@/components/contracts/contract-form';
import { RequestedChanges } from '@/components/contracts/submissions';
import { AttachmentsField } from '@/components/files/attachments-field';
import { FormTextField } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { i18n } from '@/i18n';
import { formatMoney } from '@/i18n/money';
import { createTextRule } from '@/i18n/validation';
import { submitWork, type Milestone } from '@/repositories/contract-repository';

const MAX_NOTE_LENGTH = 3000;
const MAX_LINK_COUNT = 10;
const MAX_FILE_COUNT = 10;

type SubmissionValues = { note: string; linkText: string; files: Schemas['Attachment'][] };

/** A resubmission starts with the previous links, which usually show the revised work too. */
function getInitialValues({ submissions }: Milestone): SubmissionValues {
  return { note: '', linkText: submissions.at(-1)?.links.join('\n') ?? '', files: [] };
}

function splitLinks(text = ''): string[] {
  return text.match(/\S+/g) ?? [];
}

const SUBMISSION_SCHEMA = object({
  note: createTextRule({ isOptional: true, max: MAX_NOTE_LENGTH }),
  linkText: string()
    .test({
      message: () => i18n.t('common.errors.invalid_link'),
      test: (text) => splitLinks(text).every((link) => link.includes('.')),
    })
    .test({
      message: () => i18n.t('contracts.submit.tooManyLinks', { limit: MAX_LINK_COUNT }),
      test: (text) => splitLinks(text).length <= MAX_LINK_COUNT,
    }),
});

export function SubmitWorkScreen(route: MilestoneRouteProps) {
  const { t } = useTranslation();

  function sendSubmission({ note, linkText, files }: SubmissionValues) {
    const fileIds = files.map((file) => file.id);
    return submitWork(route.milestoneId, { note, links: splitLinks(linkText), file_ids: fileIds });
  }

  return (
    <MilestoneFormScreen
      {...route}
      strings={t('contracts.submit.screen', { returnObjects: true })}
      getInitialValues={getInitialValues}
      validationSchema={SUBMISSION_SCHEMA}
      onSubmit={sendSubmission}
    >
      {(milestone, contract) => (
        <>
          <RequestedChanges submission={milestone.submissions.at(-1)} />
          <FormTextField
            name="note"
            kind="textArea"
            label={t('contracts.submit.note')}
            placeholder={t('contracts.submit.notePlaceholder')}
            characterLimit={MAX_NOTE_LENGTH}
          />
          <FormTextField
            name="linkText"
            kind="url"
            multiline
            isOptional
            label={t('contracts.submit.links')}
            hint={t('contracts.submit.linksHint')}
            placeholder="https://"
          />
          <AttachmentsField
            name="files"
            isOptional
            label={t('contracts.submit.files')}
            maxCount={MAX_FILE_COUNT}
          />
          <Notice
            tone="success"
            message={t('contracts.submit.notice', {
              amount: formatMoney(milestone.earnings.net, contract.currency),
              when: t('contracts.timeline.inDays', { count: contract.auto_release_days }),
            })}
          />
        </>
      )}
    </MilestoneFormScreen>
  );
}
