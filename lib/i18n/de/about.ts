import type { about as english } from '@/lib/i18n/en/about';

export const about: typeof english = {};
