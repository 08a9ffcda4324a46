import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  MAX_ATTACHMENT_DAYS,
  MAX_NOTE_LENGTH,
  MAX_PERSON_NAME_LENGTH,
  MAX_RASH_DIAMETER_CM,
  MAX_SHORT_TEXT_LENGTH,
  MAX_TEMPERATURE_CELSIUS,
  MIN_TEMPERATURE_CELSIUS,
} from '@/lib/domain/limits';
import { VALIDATION_CODES } from '@/lib/domain/validation';

const LIMITS = {
  maxNameLength: MAX_PERSON_NAME_LENGTH,
  maxTextLength: MAX_SHORT_TEXT_LENGTH,
  maxNoteLength: MAX_NOTE_LENGTH,
  maxAttachmentDays: MAX_ATTACHMENT_DAYS,
  maxDiameterCm: MAX_RASH_DIAMETER_CM,
  minTemperature: MIN_TEMPERATURE_CELSIUS,
  maxTemperature: MAX_TEMPERATURE_CELSIUS,
};

export function useValidationMessage(error: FieldError | undefined): string | undefined {
  const { t } = useTranslation();
  const code = VALIDATION_CODES.find((validationCode) => validationCode === error?.message);
  return code && t(`form.validation.${code}`, LIMITS);
}
