import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '@/components/ui/button';
import { RowGroup, Section } from '@/components/ui/card';
import { Choice } from '@/components/ui/choices';
import { DiscardGuard, Form, SubmitButton, useFormField } from '@/components/ui/form';
import { FormTextField } from '@/components/ui/form-fields';
import { Column } from '@/components/ui/layout';
import { Footer, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/components/ui/use-has-large-text';
import { describeDestination } from '@/components/wallet/destination';
import {
  WithdrawalConfirmation,
  type WithdrawalDraft,
} from '@/components/wallet/withdrawal-confirmation';
import { useDisclosure } from '@/hooks/use-disclosure';
import { i18n } from '@/i18n';
import { formatMoney, getCurrencySymbol } from '@/i18n/money';
import { createAmountRule } from '@/i18n/validation';
import type { PayoutMethod } from '@/repositories/payout-method-repository';
import type { WithdrawalOptions } from '@/repositories/withdrawal-repository';
import { parseAmount } from '@/utils/typed-input';

function describeRangeError(amount: string, options: WithdrawalOptions): string | null {
  const { currency, minimum_amount: minimum, available_amount: available } = options;
  if (Number(amount) < Number(minimum)) {
    const minimum_amount = formatMoney(minimum, currency);
    return i18n.t('wallet.errors.withdrawal_below_minimum', { minimum_amount });
  }
  if (Number(amount) > Number(available)) {
    const available_amount = formatMoney(available, currency);
    return i18n.t('wallet.errors.insufficient_balance', { available_amount });
  }
  return null;
}

function createSchema(options: WithdrawalOptions) {
  return object({
    amount: createAmountRule().test((text, context) => {
      const amount = parseAmount(text ?? '');
      const message = amount && describeRangeError(amount, options);
      return !message || context.createError({ message });
    }),
  });
}

type WithdrawFormProps = { options: WithdrawalOptions; header: ReactNode };

export function WithdrawForm({ options, header }: WithdrawFormProps) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const [draft, setDraft] = useState<WithdrawalDraft>();
  const { currency, payout_methods: methods } = options;

  function reviewWithdrawal(values: { amount: string; payout_method_id?: string }) {
    const amount = parseAmount(values.amount);
    const method = methods.find(({ id }) => id === values.payout_method_id);
    if (!amount || !method) return;
    setDraft({ amount, currency, method });
    confirmation.open();
  }

  return (
    <Form
      key={methods.map(({ id }) => id).join()}
      initialValues={{ amount: '', payout_method_id: methods[0]?.id }}
      validationSchema={createSchema(options)}
      onSubmit={reviewWithdrawal}
    >
      <ScrollBody>
        {header}
        <AmountField options={options} />
        <MethodChoices methods={methods} />
      </ScrollBody>
      <Footer>
        <SubmitButton label={t('common.actions.continue')} />
      </Footer>
      <DiscardGuard />
      {draft && (
        <WithdrawalConfirmation
          draft={draft}
          isOpen={confirmation.isOpen}
          onClose={confirmation.close}
        />
      )}
    </Form>
  );
}

function AmountField({ options }: { options: WithdrawalOptions }) {
  const { t } = useTranslation();
  const { onChange } = useFormField<string>('amount');
  // At large text the button would leave the input too narrow for the amount.
  const hasLargeText = useHasLargeText();
  const withdrawAllButton = (
    <Button
      variant={hasLargeText ? 'secondary' : 'plain'}
      isCompact
      label={t('withdrawals.withdrawAll')}
      onPress={() => onChange(options.available_amount)}
    />
  );
  const suffix = (
    <>
      <Text variant="detail" color="secondary">
        {getCurrencySymbol(options.currency)}
      </Text>
      {!hasLargeText && withdrawAllButton}
    </>
  );
  return (
    <Column gap="sm">
      <FormTextField
        name="amount"
        kind="amount"
        label={t('withdrawals.amount')}
        suffix={suffix}
        hint={t('withdrawals.limits', {
          minimum: formatMoney(options.minimum_amount, options.currency),
          remaining: options.remaining_count,
        })}
      />
      {hasLargeText && withdrawAllButton}
    </Column>
  );
}

function MethodChoices({ methods }: { methods: PayoutMethod[] }) {
  const { t } = useTranslation();
  const { value, onChange } = useFormField<string>('payout_method_id');
  const manageButton = (
    <Button
      variant="plain"
      isCompact
      label={t('withdrawals.manageMethods')}
      onPress={() => router.push('/wallet/payout-methods')}
    />
  );
  return (
    <Section title={t('withdrawals.destination')} action={manageButton}>
      <RowGroup>
        {methods.map((method) => {
          const { subtitle, ...destination } = describeDestination(method);
          return (
            <Choice
              key={method.id}
              {...destination}
              variant="row"
              description={subtitle}
              isSelected={method.id === value}
              onPress={() => onChange(method.id)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
