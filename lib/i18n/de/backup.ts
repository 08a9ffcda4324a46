import type { backup as english } from '@/lib/i18n/en/backup';

export const backup: typeof english = {};
