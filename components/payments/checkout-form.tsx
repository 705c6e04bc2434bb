import { useFormikContext } from 'formik';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { getAdapters } from '@/adapters/registry';
import type { Schemas } from '@/api/types';
import { CARD_SCHEMA, CardFields, EMPTY_CARD } from '@/components/payments/card-fields';
import { CheckoutSummary, CheckoutTotal, EscrowRule } from '@/components/payments/checkout-summary';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Choice } from '@/components/ui/choices';
import { Form, SubmitButton } from '@/components/ui/form';
import type { IconName } from '@/components/ui/icon';
import { Column, Divider } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@/i18n/money';
import type { Checkout, Payment, PaymentOrder } from '@/repositories/payment-repository';

type CheckoutMethod = Schemas['CheckoutMethod'];
type CheckoutValues = { step: 'method' | 'card'; method: CheckoutMethod; card: typeof EMPTY_CARD };

const METHOD_ICONS: Record<CheckoutMethod, IconName> = {
  mada: 'card-outline',
  applepay: 'phone-portrait-outline',
  card: 'card-outline',
};

const CHECKOUT_SCHEMA = object({
  card: object().when('step', { is: 'card', then: () => CARD_SCHEMA }),
});

function getUsableMethods(checkout: Checkout): CheckoutMethod[] {
  const { supportsApplePay } = getAdapters().paymentBrowser;
  return checkout.methods.filter((method) => method !== 'applepay' || supportsApplePay);
}

type CheckoutFormProps = PropsWithChildren<{
  checkout: Checkout;
  onSubmit: (order: PaymentOrder) => Promise<unknown>;
}>;

/** Stays mounted while a payment is pending, so that a failure returns to the typed card. */
export function CheckoutForm({ checkout, onSubmit, children }: CheckoutFormProps) {
  const [firstMethod = 'card'] = getUsableMethods(checkout);
  return (
    <Form<CheckoutValues>
      initialValues={{ step: 'method', method: firstMethod, card: EMPTY_CARD }}
      validationSchema={CHECKOUT_SCHEMA}
      onSubmit={({ method, card }) =>
        onSubmit({
          method,
          expected_total: checkout.total,
          card: method === 'applepay' ? undefined : card,
        })
      }
    >
      {children}
    </Form>
  );
}

type StepProps = { checkout: Checkout };

type CheckoutStepsProps = StepProps & {
  description?: string;
  failureReason?: Payment['failure_reason'];
};

export function CheckoutSteps({ checkout, description, failureReason }: CheckoutStepsProps) {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<CheckoutValues>();
  const isReadyToPay = values.step === 'card' || values.method === 'applepay';

  return (
    <>
      {values.step === 'card' ? (
        <CardStep checkout={checkout} isCompact={Boolean(failureReason)} />
      ) : (
        <MethodStep checkout={checkout} description={description} />
      )}
      {failureReason && (
        <Notice
          tone="danger"
          title={t('payments.failureTitle')}
          message={t(`payments.failures.${failureReason}`)}
        />
      )}
      {isReadyToPay ? (
        <SubmitButton icon="lock-closed" label={t(`payments.actions.${checkout.purpose}`)} />
      ) : (
        <Button
          icon="lock-closed"
          label={t('payments.actions.enterCard')}
          requiresNetwork
          onPress={() => void setFieldValue('step', 'card')}
        />
      )}
    </>
  );
}

function MethodStep({ checkout, description }: StepProps & { description?: string }) {
  const { t } = useTranslation();
  const { values, isSubmitting, setFieldValue } = useFormikContext<CheckoutValues>();
  return (
    <>
      {description ? (
        <Text variant="detail" color="secondary">
          {description}
        </Text>
      ) : null}
      <EscrowRule checkout={checkout} />
      <Column role="radiogroup" aria-label={t('payments.methodLabel')}>
        <RowGroup>
          {getUsableMethods(checkout).map((method) => (
            <Choice
              key={method}
              variant="row"
              icon={METHOD_ICONS[method]}
              title={t(`payments.methods.${method}.title`)}
              description={t(`payments.methods.${method}.description`)}
              isSelected={method === values.method}
              isDisabled={isSubmitting}
              onPress={() => void setFieldValue('method', method)}
            />
          ))}
        </RowGroup>
      </Column>
      <CheckoutSummary checkout={checkout} />
    </>
  );
}

/** `isCompact` leaves room for a failure's notice, so that Pay stays in view on a small phone. */
function CardStep({ checkout, isCompact }: StepProps & { isCompact: boolean }) {
  const { t } = useTranslation();
  const total = formatMoney(checkout.total, checkout.currency, { showsCents: true });
  const { values, isSubmitting, setFieldValue } = useFormikContext<CheckoutValues>();
  return (
    <>
      <RowGroup>
        <ListRow
          icon={METHOD_ICONS[values.method]}
          title={t(`payments.methods.${values.method}.title`)}
          subtitle={isCompact ? `${t('payments.total')} ${total}` : undefined}
          trailing={t('payments.actions.changeMethod')}
          isDisabled={isSubmitting}
          onPress={() => void setFieldValue('step', 'method')}
        />
      </RowGroup>
      <CardFields showsPrivacyHint={!isCompact} />
      {!isCompact && (
        <>
          <Divider />
          <CheckoutTotal checkout={checkout} />
        </>
      )}
    </>
  );
}
