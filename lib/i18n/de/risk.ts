import type { risk as english } from '@/lib/i18n/en/risk';

export const risk: typeof english = {};
