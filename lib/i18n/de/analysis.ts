import type { analysis as english } from '@/lib/i18n/en/analysis';

export const analysis: typeof english = {
  labels: {
    adult_tick: 'Erwachsene Zecke',
    nymph: 'Zeckennymphe',
    engorged_tick: 'Vollgesogene Zecke',
    not_tick: 'Keine Zecke erkannt',
    uncertain: 'Unsicher',
  },
};
