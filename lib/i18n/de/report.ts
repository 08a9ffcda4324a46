import type { report as english } from '@/lib/i18n/en/report';

export const report: typeof english = {};
