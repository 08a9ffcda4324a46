import type { analysis as english } from '@/lib/i18n/en/analysis';

export const analysis: typeof english = {};
