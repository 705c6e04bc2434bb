import { fireEvent, screen } from '@testing-library/react-native';

import { EditProfileScreen } from '@/components/profiles/edit-profile-screen';
import { NewPortfolioItemScreen } from '@/components/profiles/portfolio-form-screens';
import { apiServer, http } from '@/dev/testing/api-server';
import { serveCategories } from '@/dev/testing/jobs';
import { createFreelancerProfile, serveFreelancer } from '@/dev/testing/profiles';
import { renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: i18n.t('common.actions.save') }));
}

beforeEach(() => {
  serveCategories();
  serveFreelancer({ allowed_actions: ['edit'] });
});

it.each([
  { typedRate: '٩٥٫٥', expectedRate: '95.50' },
  { typedRate: '', expectedRate: null },
])('saves the rate "$typedRate" as $expectedRate', async ({ typedRate, expectedRate }) => {
  const recordBody = jest.fn();
  apiServer.use(
    http.put('/me/profile', async ({ request, response }) => {
      recordBody(await request.json());
      return response(200).json(createFreelancerProfile());
    }),
  );
  renderScreen(<EditProfileScreen />);

  fireEvent.changeText(await screen.findByLabelText(i18n.t('profiles.hourlyRate')), typedRate);
  pressSave();

  await screen.findByText(i18n.t('profiles.editor.saved'));
  expect(recordBody).toHaveBeenCalledWith(expect.objectContaining({ hourly_rate: expectedRate }));
});

it('requires a headline', async () => {
  renderScreen(<EditProfileScreen />);

  fireEvent.changeText(await screen.findByLabelText(i18n.t('profiles.editor.headline')), ' ');
  pressSave();

  expect(await screen.findByText(i18n.t('common.validation.required'))).toBeOnTheScreen();
});

it('suggests skills related to the chosen ones first', async () => {
  renderScreen(<EditProfileScreen />);

  const [firstSuggestion] = await screen.findAllByRole('checkbox');

  expect(firstSuggestion).toHaveAccessibleName('هوية بصرية');
});

it('requires an image in a portfolio item', async () => {
  renderScreen(<NewPortfolioItemScreen />);

  pressSave();

  expect(await screen.findByText(i18n.t('profiles.portfolio.imageRequired'))).toBeOnTheScreen();
});
