import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { MAX_REASON_LENGTH } from '@/components/contracts/contract-form';
import { WeekTotals, WeekComments } from '@/components/timesheets/week-details';
import { FormTextField } from '@/components/ui/form-fields';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { ScreenForm } from '@/components/ui/screen-form';
import { createTextRule } from '@/i18n/validation';
import { commentOnWeek, getWeekQuery } from '@/repositories/timesheet-repository';

const COMMENT_SCHEMA = object({ text: createTextRule({ max: MAX_REASON_LENGTH }) });

export function WeekCommentScreen({ weekId, kind }: { weekId: string; kind: 'query' | 'reply' }) {
  const { t } = useTranslation();
  const query = useQuery(getWeekQuery(weekId));
  const strings = t(`timesheets.${kind}.screen`, { returnObjects: true });

  return (
    <Screen>
      <Stack.Screen options={{ title: strings.title }} />
      <QueryView query={query} skeleton={<FormSkeleton fieldCount={2} />}>
        {(week) => (
          <ScreenForm
            strings={strings}
            initialValues={{ text: '' }}
            validationSchema={COMMENT_SCHEMA}
            onSubmit={(values) => commentOnWeek(weekId, kind, values)}
          >
            {kind === 'query' ? <WeekTotals week={week} /> : <WeekComments week={week} />}
            <FormTextField
              name="text"
              kind="textArea"
              label={t(`timesheets.${kind}.label`)}
              placeholder={t(`timesheets.${kind}.placeholder`)}
              characterLimit={MAX_REASON_LENGTH}
            />
            <Notice message={t(`timesheets.${kind}.notice`)} />
          </ScreenForm>
        )}
      </QueryView>
    </Screen>
  );
}
