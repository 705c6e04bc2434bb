import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { Href } from 'expo-router';
import { I18nManager } from 'react-native';

import { layoutDirection } from '@/adapters/device/layout-direction';
import { getAdapters, setAdapters } from '@/adapters/registry';
import { WelcomeScreen } from '@/components/onboarding/welcome-screen';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { consumeResumeRoute } from '@/hooks/use-locale';

const reloadApp = jest.fn();
jest.spyOn(I18nManager, 'allowRTL');
jest.spyOn(I18nManager, 'forceRTL');

const ARABIC = { choice: 'العربية', startLabel: 'ابدأ الآن', isRtl: true };
const ENGLISH = { choice: 'English', startLabel: 'Get started', isRtl: false };

function renderOnPhone({ isRtl }: { isRtl: boolean }, linkedRoute?: Href) {
  jest.replaceProperty(I18nManager, 'isRTL', isRtl);
  setAdapters({ ...getAdapters(), layoutDirection: { ...layoutDirection, reloadApp } });
  renderScreen(<WelcomeScreen linkedRoute={linkedRoute} />, { user: null });
}

async function startInLanguage({ choice, startLabel }: typeof ARABIC) {
  await userEvent.press(screen.getByRole('radio', { name: new RegExp(choice) }));
  await userEvent.press(screen.getByRole('button', { name: startLabel }));
}

beforeEach(() => jest.clearAllMocks());

it('resumes on the route of a link after the reload', async () => {
  renderOnPhone(ENGLISH, '/jobs/job-1');

  await startInLanguage({ ...ARABIC, startLabel: 'متابعة' });

  expect(await consumeResumeRoute()).toBe('/jobs/job-1');
});

it('preselects Arabic on an English phone', () => {
  renderOnPhone(ENGLISH);

  expect(screen.getByRole('radio', { name: /العربية/ })).toBeChecked();
});

it('previews a language without a reload', async () => {
  renderOnPhone(ARABIC);

  await userEvent.press(screen.getByRole('radio', { name: /English/ }));

  expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  expect(reloadApp).not.toHaveBeenCalled();
});

describe.each([
  { title: 'Arabic on an English phone', language: ARABIC, phone: ENGLISH },
  { title: 'English on an Arabic phone', language: ENGLISH, phone: ARABIC },
])('choosing $title', ({ language, phone }) => {
  it('sets the native direction', async () => {
    renderOnPhone(phone);

    await startInLanguage(language);

    expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(language.isRtl);
    expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(language.isRtl);
  });

  it('reloads once and resumes on Sign in', async () => {
    renderOnPhone(phone);

    await startInLanguage(language);

    expect(reloadApp).toHaveBeenCalledTimes(1);
    expect([await consumeResumeRoute(), await consumeResumeRoute()]).toEqual(['/sign-in', null]);
  });
});

it.each([ARABIC, ENGLISH])(
  'opens Sign in without a reload when the phone is in $choice',
  async (language) => {
    renderOnPhone(language);

    await startInLanguage(language);

    await waitFor(() => expect(getCurrentHref()).toBe('/sign-in'));
    expect(reloadApp).not.toHaveBeenCalled();
  },
);
