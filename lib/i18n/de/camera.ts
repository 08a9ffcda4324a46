import type { camera as english } from '@/lib/i18n/en/camera';

export const camera: typeof english = {};
