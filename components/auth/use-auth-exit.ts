import { CommonActions, useNavigation } from '@react-navigation/native';

/** Route names, as files under app/. */
const AUTH_ROUTES = new Set([
  'welcome',
  'sign-in',
  'register',
  'phone-code',
  'phone-registration',
  'reset-password',
  'role',
]);

/** Closes the sign-in screens, so that Back never returns to them. */
export function useAuthExit() {
  const navigation = useNavigation();

  /** Returns to the screen that the guest was reading, or else to Home. */
  function resetStack(nextRoutes: { name: string; params?: object }[] = []) {
    navigation.dispatch((state) => {
      const keptRoutes = state.routes.filter(({ name }) => !AUTH_ROUTES.has(name));
      const hasOpenScreen = keptRoutes.some(({ name }) => name !== '(tabs)');
      const routes = [...(hasOpenScreen ? keptRoutes : [{ name: '(tabs)' }]), ...nextRoutes];
      return CommonActions.reset({ ...state, index: routes.length - 1, routes });
    });
  }

  return {
    exitAuth: () => resetStack(),
    openRoleChoice: () => resetStack([{ name: 'role' }]),
    openEmailVerification: () =>
      resetStack([{ name: 'verify-email', params: { step: 'onboarding' } }]),
  };
}
