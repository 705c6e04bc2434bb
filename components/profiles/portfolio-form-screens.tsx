import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';

import { AttachmentsField } from '@/components/files/attachments-field';
import { PortfolioItemView } from '@/components/profiles/portfolio-item-view';
import { DiscardGuard, Form, SubmitButton } from '@/components/ui/form';
import { FormTextField } from '@/components/ui/form-fields';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { SummaryCard } from '@/components/ui/summary-card';
import { showSuccessToast } from '@/components/ui/toast';
import { useCurrentUser } from '@/hooks/use-session';
import { i18n } from '@/i18n';
import { createTextRule } from '@/i18n/validation';
import {
  createPortfolioItem,
  updatePortfolioItem,
  type PortfolioItem,
  type PortfolioItemInput,
} from '@/repositories/profile-repository';
import { navigateBack } from '@/utils/navigation';

const MAX_TITLE_LENGTH = 80;
const MAX_DESCRIPTION_LENGTH = 1000;
const MAX_LINK_LENGTH = 500;
const MAX_IMAGE_COUNT = 6;

const ITEM_SCHEMA = object({
  title: createTextRule({ max: MAX_TITLE_LENGTH }),
  description: createTextRule({ max: MAX_DESCRIPTION_LENGTH, isOptional: true }),
  link: createTextRule({ max: MAX_LINK_LENGTH, isOptional: true }),
  images: array().min(1, () => i18n.t('profiles.portfolio.imageRequired')),
});

type ItemValues = Omit<PortfolioItem, 'id'>;

const EMPTY_VALUES: ItemValues = { title: '', description: '', link: '', images: [] };

export function NewPortfolioItemScreen() {
  return (
    <Screen>
      <PortfolioForm initialValues={EMPTY_VALUES} onSave={createPortfolioItem} />
    </Screen>
  );
}

export function EditPortfolioItemScreen({ itemId }: { itemId: string }) {
  return (
    <Screen>
      <PortfolioItemView
        userId={useCurrentUser().id}
        itemId={itemId}
        skeleton={<FormSkeleton fieldCount={4} />}
      >
        {({ id, ...values }) => (
          <PortfolioForm
            initialValues={values}
            onSave={(input) => updatePortfolioItem(id, input)}
          />
        )}
      </PortfolioItemView>
    </Screen>
  );
}

type PortfolioFormProps = {
  initialValues: ItemValues;
  onSave: (input: PortfolioItemInput) => Promise<unknown>;
};

function PortfolioForm({ initialValues, onSave }: PortfolioFormProps) {
  const { t } = useTranslation();

  async function saveItem({ images, ...values }: ItemValues) {
    await onSave({ ...values, image_ids: images.map(({ id }) => id) });
    showSuccessToast(t('profiles.portfolio.saved'));
    navigateBack();
  }

  return (
    <Form initialValues={initialValues} validationSchema={ITEM_SCHEMA} onSubmit={saveItem}>
      <ScrollBody>
        {initialValues === EMPTY_VALUES && (
          <SummaryCard
            icon="images-outline"
            title={t('profiles.portfolio.title')}
            message={t('profiles.portfolio.empty')}
          />
        )}
        <FormTextField
          name="title"
          label={t('profiles.portfolio.fields.title')}
          placeholder={t('profiles.portfolio.titlePlaceholder')}
          characterLimit={MAX_TITLE_LENGTH}
        />
        <AttachmentsField
          name="images"
          label={t('profiles.portfolio.fields.images')}
          hint={t('profiles.portfolio.imagesHint')}
          maxCount={MAX_IMAGE_COUNT}
          imagesOnly
        />
        <FormTextField
          name="description"
          kind="textArea"
          label={t('profiles.portfolio.fields.description')}
          placeholder={t('profiles.portfolio.descriptionPlaceholder')}
          characterLimit={MAX_DESCRIPTION_LENGTH}
          isOptional
        />
        <FormTextField
          name="link"
          kind="url"
          label={t('profiles.portfolio.fields.link')}
          placeholder="https://"
          isOptional
        />
      </ScrollBody>
      <Footer>
        <SubmitButton label={t('common.actions.save')} />
      </Footer>
      <DiscardGuard />
    </Form>
  );
}
