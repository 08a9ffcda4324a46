// The form state of symptoms, and its conversion from and to stored symptoms.
import { SYMPTOM_CODES, type Severity, type Symptom, type SymptomCode } from './entities';
import {
  MAX_RASH_DIAMETER_CM,
  MAX_SHORT_TEXT_LENGTH,
  MAX_TEMPERATURE_CELSIUS,
  MIN_TEMPERATURE_CELSIUS,
} from './limits';
import type { ValidationCode } from './validation';

/** A symptom that is switched off keeps its input, which is neither validated nor stored. */
export interface SymptomAnswer {
  isPresent: boolean;
  severity: Severity | null;
  /** The typed width, temperature or description. */
  detail: string;
}

export type SymptomAnswers = Partial<Record<SymptomCode, SymptomAnswer>>;

export const EMPTY_ANSWER: SymptomAnswer = { isPresent: false, severity: null, detail: '' };

export const DETAIL_TYPES: Partial<Record<SymptomCode, 'diameter' | 'temperature' | 'text'>> = {
  redness: 'diameter',
  expanding_rash: 'diameter',
  fever: 'temperature',
  other: 'text',
};

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const MEASUREMENTS = {
  diameter: { unitPattern: /cm\.?$/i, min: 0, max: MAX_RASH_DIAMETER_CM },
  temperature: {
    unitPattern: /([°º]|grad)?\s*[c℃]?$/i,
    min: MIN_TEMPERATURE_CELSIUS,
    max: MAX_TEMPERATURE_CELSIUS,
  },
};

/** Returns null for empty `text`, and NaN for text that is not one decimal number with an optional unit. */
function parseMeasurement(type: keyof typeof MEASUREMENTS, text: string): number | null {
  if (text.trim() === '') {
    return null;
  }
  const numberText = text.trim().replace(MEASUREMENTS[type].unitPattern, '').trim();
  return DECIMAL_PATTERN.test(numberText) ? Number(numberText.replace(',', '.')) : NaN;
}

function validateMeasurement(type: keyof typeof MEASUREMENTS, text: string): ValidationCode | null {
  const value = parseMeasurement(type, text);
  if (Number.isNaN(value)) {
    return `${type}NotNumeric`;
  }
  const { min, max } = MEASUREMENTS[type];
  return value !== null && (value < min || value > max) ? `${type}OutOfRange` : null;
}

function validateDescription(text: string): ValidationCode | null {
  if (text === '') {
    return 'otherTextRequired';
  }
  return text.length > MAX_SHORT_TEXT_LENGTH ? 'textTooLong' : null;
}

export function validateAnswer(code: SymptomCode, answer = EMPTY_ANSWER): ValidationCode | null {
  if (!answer.isPresent) {
    return null;
  }
  if (answer.severity === null) {
    return 'severityRequired';
  }
  const detailType = DETAIL_TYPES[code];
  if (detailType === 'text') {
    return validateDescription(answer.detail.trim());
  }
  return detailType ? validateMeasurement(detailType, answer.detail) : null;
}

export function listPresentCodes(answers: SymptomAnswers): SymptomCode[] {
  return SYMPTOM_CODES.filter((code) => answers[code]?.isPresent);
}

/** Returns the typed width of the redness, or an empty string while it is off. */
export function getRednessWidth({ redness }: SymptomAnswers): string {
  return redness?.isPresent ? redness.detail : '';
}

/** Whether the redness is wider than a measured `previousDiameterCm` while `expanding_rash` is off. */
export function hasUnreportedGrowth(answers: SymptomAnswers, previousDiameterCm: number): boolean {
  const diameterCm = parseMeasurement('diameter', getRednessWidth(answers)) ?? 0;
  return (
    previousDiameterCm > 0 && diameterCm > previousDiameterCm && !answers.expanding_rash?.isPresent
  );
}

/** `answers` must have passed `validateAnswer`. */
export function convertToSymptoms(answers: SymptomAnswers): Symptom[] {
  return SYMPTOM_CODES.flatMap((code) => {
    const { isPresent, severity, detail } = answers[code] ?? EMPTY_ANSWER;
    if (!isPresent || severity === null) {
      return [];
    }
    const detailType = DETAIL_TYPES[code];
    return {
      code,
      severity,
      rashDiameterCm: detailType === 'diameter' ? parseMeasurement(detailType, detail) : null,
      temperatureCelsius:
        detailType === 'temperature' ? parseMeasurement(detailType, detail) : null,
      otherText: detailType === 'text' ? detail.trim() : null,
    };
  });
}

/** Returns an answer for each of `codes`, filled from `symptoms`. */
export function convertToAnswers(
  codes: readonly SymptomCode[],
  symptoms: Symptom[] = [],
  formatNumber: (value: number) => string = String,
): SymptomAnswers {
  function convertToAnswer({
    severity,
    rashDiameterCm,
    temperatureCelsius,
    otherText,
  }: Symptom): SymptomAnswer {
    const measurement = rashDiameterCm ?? temperatureCelsius;
    return {
      isPresent: true,
      severity,
      detail: measurement === null ? (otherText ?? '') : formatNumber(measurement),
    };
  }

  return Object.fromEntries(
    codes.map((code) => {
      const symptom = symptoms.find((entry) => entry.code === code);
      return [code, symptom ? convertToAnswer(symptom) : EMPTY_ANSWER];
    }),
  );
}
