import type { tools as english } from '@/lib/i18n/en/tools';

export const tools: typeof english = {};
