import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { FormikValues } from 'formik';
import type { ReactNode } from 'react';
import type { Schema } from 'yup';

import { MilestoneTerms } from '@/components/contracts/milestone-terms';
import { Card } from '@/components/ui/card';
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

/** A screen with a form about one contract. It returns to the contract after a successful submit. */
export function ContractFormScreen<Values extends FormikValues>({
  contractId,
  strings,
  children,
  ...formProps
}: FormOptions<Values> & { children: (contract: Contract) => ReactNode }) {
  const query = useQuery(getContractQuery(contractId));

  return (
    <Screen>
      <Stack.Screen options={{ title: strings.title }} />
      <QueryView query={query}>
        {(contract) => (
          <ScreenForm {...formProps} strings={strings}>
            {children(contract)}
          </ScreenForm>
        )}
      </QueryView>
    </Screen>
  );
}

type MilestoneFormScreenProps<Values> = FormOptions<Values> &
  MilestoneRouteProps & { children: (milestone: Milestone, contract: Contract) => ReactNode };

export function MilestoneFormScreen<Values extends FormikValues>({
  milestoneId,
  children,
  ...options
}: MilestoneFormScreenProps<Values>) {
  function renderFields(contract: Contract) {
    const milestone = contract.milestones.find(({ id }) => id === milestoneId);
    if (!milestone) return <NotFoundState />;
    return (
      <>
        <Card>
          <MilestoneTerms milestone={milestone} currency={contract.currency} />
        </Card>
        {children(milestone, contract)}
      </>
    );
  }

  return <ContractFormScreen {...options}>{renderFields}</ContractFormScreen>;
}
