import type { settings as english } from '@/lib/i18n/en/settings';

export const settings: typeof english = {};
