import { act, render, screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot, router, Stack, usePathname, type Href } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { Text } from 'react-native';

import { useAuthExit } from '@/components/auth/use-auth-exit';

function PathText() {
  return <Text>{usePathname()}</Text>;
}

function ExitLinks() {
  const { exitAuth, openRoleChoice } = useAuthExit();
  return (
    <>
      <Text onPress={exitAuth}>exit</Text>
      <Text onPress={openRoleChoice}>role</Text>
    </>
  );
}

function renderStack(location: string, ...pushedRoutes: Href[]) {
  const routes = {
    _layout: () => <Stack />,
    '(tabs)/_layout': () => <Stack />,
    '(tabs)/index': PathText,
    'jobs/[id]': PathText,
    welcome: PathText,
    'sign-in': ExitLinks,
    register: ExitLinks,
    role: ExitLinks,
  };
  render(<ExpoRoot context={getMockContext(routes)} location={location} />);
  pushedRoutes.forEach((route) => act(() => router.push(route)));
}

it('opens Home with nothing to go back to', async () => {
  renderStack('/welcome', '/sign-in');

  await userEvent.press(screen.getByText('exit'));

  expect(screen.getByText('/')).toBeVisible();
  expect(router.canGoBack()).toBe(false);
});

it('returns a new user to the job after the role choice', async () => {
  renderStack('/', '/jobs/7', '/sign-in', '/register');

  await userEvent.press(screen.getByText('role'));
  await userEvent.press(screen.getByText('exit'));

  expect(screen.getByText('/jobs/7')).toBeVisible();
});
