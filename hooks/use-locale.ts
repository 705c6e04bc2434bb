import AsyncStorage from '@react-native-async-storage/async-storage';
import { router, type Href } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { getAdapters } from '@/adapters/registry';
import { LOCALE_DIRECTIONS, type Direction, type Locale } from '@/constants/locales';
import { getLocale, i18n } from '@/i18n';
import { createStore } from '@/utils/store';

const LOCALE_KEY = 'locale';
const RESUME_ROUTE_KEY = 'locale.resumeRoute';

/** False on a fresh install, until the welcome screen's choice. */
export const hasChosenLocaleStore = createStore(false);

function subscribeToLocale(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export function useLocale(): Locale {
  return useSyncExternalStore(subscribeToLocale, getLocale);
}

export function useDirection(): Direction {
  return LOCALE_DIRECTIONS[useLocale()];
}

export async function restoreLocale(): Promise<void> {
  const locale = await AsyncStorage.getItem(LOCALE_KEY);
  if (locale) await i18n.changeLanguage(locale);
  hasChosenLocaleStore.setState(locale !== null);
}

/** Saves the choice and opens `nextRoute`, after a reload if the phone's direction changes. */
export async function chooseLocale(
  locale: Locale,
  nextRoute: Href,
  openRoute = router.navigate,
): Promise<void> {
  const { layoutDirection } = getAdapters();
  const direction = LOCALE_DIRECTIONS[locale];
  await AsyncStorage.setItem(LOCALE_KEY, locale);
  layoutDirection.saveDirection(direction);

  if (layoutDirection.needsReload(direction)) {
    await AsyncStorage.setItem(RESUME_ROUTE_KEY, JSON.stringify(nextRoute));
    await layoutDirection.reloadApp();
    return;
  }
  await restoreLocale();
  openRoute(nextRoute);
}

/** Returns, once, the route that `chooseLocale` was opening when it reloaded the app. */
export async function consumeResumeRoute(): Promise<Href | null> {
  const route = await AsyncStorage.getItem(RESUME_ROUTE_KEY);
  await AsyncStorage.removeItem(RESUME_ROUTE_KEY);
  return route ? JSON.parse(route) : null;
}
