import { useQuery } from '@tanstack/react-query';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import type { Schemas } from '@/api/types';
import { ConfirmIdentitySheet } from '@/components/auth/confirm-identity-sheet';
import { SegmentedControl } from '@/components/ui/choices';
import { DiscardGuard, Form, SubmitButton } from '@/components/ui/form';
import { FormSelectField, FormTextField } from '@/components/ui/form-fields';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { showSuccessToast } from '@/components/ui/toast';
import { IbanField } from '@/components/wallet/iban-field';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useCurrentUser } from '@/hooks/use-session';
import { createRequiredRule, createTextRule } from '@/i18n/validation';
import {
  addPayoutMethod,
  checkPayoutAccount,
  getEwalletsQuery,
  type PayoutAccount,
} from '@/repositories/payout-method-repository';
import { navigateBack } from '@/utils/navigation';

type Kind = PayoutAccount['kind'];
type Values = Omit<PayoutAccount, 'provider'> & { provider: PayoutAccount['provider'] | '' };

const KINDS: Kind[] = ['iban', 'ewallet'];

const ACCOUNT_SCHEMA = object({
  provider: string().when('kind', { is: 'ewallet', then: () => createRequiredRule() }),
  number: createRequiredRule(),
  holder_name: createTextRule({ min: 3, max: 120 }),
});

export function NewPayoutMethodScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useQuery(getEwalletsQuery());
  const confirmation = useDisclosure();
  const [checkedAccount, setCheckedAccount] = useState<PayoutAccount | null>(null);

  async function checkAccount(values: Values) {
    const account = { ...values, provider: values.provider || undefined };
    await checkPayoutAccount(account);
    setCheckedAccount(account);
    confirmation.open();
  }

  async function addAccount(proof: Schemas['IdentityConfirmationRequest']) {
    if (!checkedAccount) return;
    await addPayoutMethod({ ...checkedAccount, ...proof });
    showSuccessToast(t('payoutMethods.added'));
    navigateBack();
  }

  return (
    <Screen>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(ewallets) => (
          <Form<Values>
            initialValues={{ kind: 'iban', provider: '', number: '', holder_name: user.name }}
            validationSchema={ACCOUNT_SCHEMA}
            onSubmit={checkAccount}
          >
            <ScrollBody>
              <AccountFields ewallets={ewallets} />
              <Notice tone="success" message={t('payoutMethods.securityNotice')} />
            </ScrollBody>
            <Footer>
              <SubmitButton label={t('payoutMethods.submit')} />
            </Footer>
            <DiscardGuard hasUnsentDraft={checkedAccount !== null && !confirmation.isOpen} />
          </Form>
        )}
      </QueryView>
      <ConfirmIdentitySheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        onConfirm={addAccount}
      />
    </Screen>
  );
}

function AccountFields({ ewallets }: { ewallets: Schemas['Ewallet'][] }) {
  const { t } = useTranslation();
  const { values, setFormikState } = useFormikContext<Values>();
  const [otherKindNumber, setOtherKindNumber] = useState('');
  const { kind } = values;
  const kindOptions = KINDS.map((value) => ({ value, label: t(`payoutMethods.kinds.${value}`) }));
  const providerOptions = ewallets.map(({ provider, currency }) => ({
    value: provider,
    label: `${t(`payoutMethods.providers.${provider}`)} · ${t(`common.currencyNames.${currency}`)}`,
  }));
  const numberProps = {
    name: 'number',
    label: t(`payoutMethods.numbers.${kind}`),
    hint: t(`payoutMethods.numberHints.${kind}`),
  };

  // Each kind keeps its own number, and the errors of one do not apply to the other.
  function selectKind(selectedKind: Kind) {
    if (selectedKind === kind) return;
    setOtherKindNumber(values.number);
    setFormikState((state) => ({
      ...state,
      values: { ...values, kind: selectedKind, number: otherKindNumber },
      errors: {},
      touched: {},
      status: undefined,
      submitCount: 0,
    }));
  }

  return (
    <>
      <SegmentedControl options={kindOptions} value={kind} onChange={selectKind} />
      {kind === 'iban' ? (
        <IbanField {...numberProps} />
      ) : (
        <>
          <FormSelectField
            name="provider"
            label={t('payoutMethods.provider')}
            options={providerOptions}
          />
          <FormTextField {...numberProps} kind="phone" />
        </>
      )}
      <FormTextField
        name="holder_name"
        autoComplete="name"
        label={t('payoutMethods.holderName')}
        hint={t('payoutMethods.holderNameHint')}
      />
    </>
  );
}
