import { useColorScheme, type StyleSheet } from 'react-native';

import { COLOR_SCHEMES, type Colors } from '@/constants/theme';

export function useSchemeName(): keyof typeof COLOR_SCHEMES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return COLOR_SCHEMES[useSchemeName()];
}

/** Builds a component's styles once per colour scheme and returns the hook that selects them. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const styles = {
    light: createStyles(COLOR_SCHEMES.light),
    dark: createStyles(COLOR_SCHEMES.dark),
  };
  return function useStyles() {
    return styles[useSchemeName()];
  };
}
