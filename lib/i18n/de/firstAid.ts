import type { firstAid as english } from '@/lib/i18n/en/firstAid';

export const firstAid: typeof english = {};
