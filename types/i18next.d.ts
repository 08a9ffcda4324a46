import type { ENGLISH_MESSAGES } from '@/lib/i18n/englishMessages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_MESSAGES };
  }
}
