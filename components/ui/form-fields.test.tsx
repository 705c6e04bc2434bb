import { fireEventAsync, screen } from '@testing-library/react-native';

import { Form, SubmitButton } from '@/components/ui/form';
import {
  FormDateField,
  FormSelectField,
  FormTagsField,
  FormTextField,
} from '@/components/ui/form-fields';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { renderScreen } from '@/dev/testing/render';
import { recordRenderedTexts } from '@/dev/testing/rendered-texts';

it('re-renders only the edited field on a keystroke', async () => {
  const initialValues = { title: '', summary: '', category: '', deadline: '', skills: [] };
  renderScreen(
    <Screen>
      <Form initialValues={initialValues} onSubmit={jest.fn()}>
        <ScrollBody>
          <Text>مشروع جديد</Text>
          <FormTextField name="title" label="العنوان" />
          <FormTextField name="summary" label="الوصف" />
          <FormSelectField name="category" label="التصنيف" options={[]} />
          <FormDateField name="deadline" label="الموعد" />
          <FormTagsField name="skills" label="المهارات" />
        </ScrollBody>
        <Footer>
          <SubmitButton label="نشر" />
        </Footer>
      </Form>
    </Screen>,
  );
  const input = await screen.findByLabelText('العنوان');
  const getRenderedTexts = recordRenderedTexts();

  await fireEventAsync.changeText(input, 'ت');

  expect(getRenderedTexts()).toEqual(['العنوان']);
});
