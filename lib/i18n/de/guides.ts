import type { guides as english } from '@/lib/i18n/en/guides';

export const guides: typeof english = {};
