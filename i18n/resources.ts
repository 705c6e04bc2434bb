import * as ar from '@/i18n/ar';
import * as en from '@/i18n/en';

type FeatureStrings = { [key: string]: unknown; errors?: Record<string, string> };

/** Each feature's strings file holds the text of its own API error codes under `errors`. */
function collectErrors(features: Record<string, FeatureStrings>): Record<string, string> {
  return Object.fromEntries(
    Object.values(features).flatMap((feature) => Object.entries(feature.errors ?? {})),
  );
}

export const resources = {
  ar: { translation: { ...ar }, errors: collectErrors(ar) },
  en: { translation: { ...en }, errors: collectErrors(en) },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.ar;
  }
}
