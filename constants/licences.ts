import type { IconName } from './icons';

/** What a work other than a software library is used for, with its icon, in display order. */
export const WORK_PURPOSES = [
  { purpose: 'boundaries', icon: 'map' },
  { purpose: 'localities', icon: 'pin' },
  { purpose: 'model', icon: 'scan' },
  { purpose: 'trainingPhotos', icon: 'photos' },
  { purpose: 'font', icon: 'document' },
  { purpose: 'icons', icon: 'grid' },
] as const satisfies { purpose: string; icon: IconName }[];

export type WorkPurpose = (typeof WORK_PURPOSES)[number]['purpose'];
