import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { FormikValues } from 'formik';
import type { ReactNode } from 'react';
import type { Schema } from 'yup';

import { MilestoneTerms } from '@/components/contracts/milestone-terms';
import { Card } from '@/components/ui/card';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { ScreenForm } from '@/components/ui/screen-form';
import { NotFoundState } from '@/components/ui/state-message';
import {
  getContractQuery,
  type Contract,
  type Milestone,
} from '@/repositories/contract-repository';

export const MAX_REASON_LENGTH = 2000;

export type MilestoneRouteProps = { contractId: string; milestoneId: string };

type FormOptions<Values> = {
  contractId: string;
  strings: { title: string; action: string; success: string };
  initialValues: Values;
  validationSchema: Schema;
  onSubmit: (values: Values) => Promise<unknown>;
};

type FrameProps = Pick<FormOptions<unknown>, 'contractId' | 'strings'> & {
  children: (contract: Contract) => ReactNode;
};

function ContractFormFrame({ contractId, strings, children }: FrameProps) {
  const query = useQuery(getContractQuery(contractId));
  return (
    <Screen>
      <Stack.Screen options={{ title: strings.title }} />
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {children}
      </QueryView>
    </Screen>
  );
}

/** A screen with a form about one contract. It returns to the contract after a successful submit. */
export function ContractFormScreen<Values extends FormikValues>({
  contractId,
  children,
  ...formProps
}: FormOptions<Values> & { children: (contract: Contract) => ReactNode }) {
  return (
    <ContractFormFrame contractId={contractId} strings={formProps.strings}>
      {(contract) => <ScreenForm {...formProps}>{children(contract)}</ScreenForm>}
    </ContractFormFrame>
  );
}

type MilestoneFormScreenProps<Values> = Omit<FormOptions<Values>, 'initialValues'> &
  MilestoneRouteProps & {
    getInitialValues: (milestone: Milestone) => Values;
    children: (milestone: Milestone, contract: Contract) => ReactNode;
  };

export function MilestoneFormScreen<Values extends FormikValues>({
  contractId,
  milestoneId,
  getInitialValues,
  children,
  ...formProps
}: MilestoneFormScreenProps<Values>) {
  function renderForm(contract: Contract) {
    const milestone = contract.milestones.find(({ id }) => id === milestoneId);
    if (!milestone) return <NotFoundState />;
    return (
      <ScreenForm {...formProps} initialValues={getInitialValues(milestone)}>
        <Card>
          <MilestoneTerms milestone={milestone} currency={contract.currency} />
        </Card>
        {children(milestone, contract)}
      </ScreenForm>
    );
  }

  return (
    <ContractFormFrame contractId={contractId} strings={formProps.strings}>
      {renderForm}
    </ContractFormFrame>
  );
}
