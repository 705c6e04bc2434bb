import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  MAX_REASON_LENGTH,
  MilestoneFormScreen,
  type MilestoneRouteProps,
} from '@/components/contracts/contract-form';
import { FormTextField } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { createTextRule } from '@/i18n/validation';
import { requestCancellation, requestChanges } from '@/repositories/contract-repository';

const REQUESTS = { requestChanges, requestCancellation };
const REASON_SCHEMA = object({ reason: createTextRule({ max: MAX_REASON_LENGTH }) });

export function RequestChangesScreen(route: MilestoneRouteProps) {
  return <ReasonScreen {...route} name="requestChanges" />;
}

export function RequestCancellationScreen(route: MilestoneRouteProps) {
  return <ReasonScreen {...route} name="requestCancellation" />;
}

function ReasonScreen({ name, ...route }: MilestoneRouteProps & { name: keyof typeof REQUESTS }) {
  const { t } = useTranslation();
  return (
    <MilestoneFormScreen
      {...route}
      strings={t(`contracts.${name}.screen`, { returnObjects: true })}
      getInitialValues={() => ({ reason: '' })}
      validationSchema={REASON_SCHEMA}
      onSubmit={(values) => REQUESTS[name](route.milestoneId, values)}
    >
      {() => (
        <>
          <FormTextField
            name="reason"
            kind="textArea"
            label={t(`contracts.${name}.reason`)}
            placeholder={t(`contracts.${name}.placeholder`)}
            characterLimit={MAX_REASON_LENGTH}
          />
          <Notice message={t(`contracts.${name}.notice`)} />
        </>
      )}
    </MilestoneFormScreen>
  );
}
