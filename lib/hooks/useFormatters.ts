import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '@/lib/i18n/createFormatters';

import { useLanguage } from './useLanguage';

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => createFormatters(language, t), [language, t]);
}
