import { z } from 'zod';

import { SYMPTOM_CODES, type Bite, type Symptom } from './entities';
import { MAX_CHECK_IN_PHOTO_COUNT } from './limits';
import type { FormPhoto } from './photo';
import { recordTime, type RecordedTime, type Time } from './recordedTime';
import { convertToSymptoms, validateAnswer, type SymptomAnswers } from './symptomAnswers';
import { addFieldIssues, noteSchema, type ValidationCode } from './validation';

const biteAnswersSchema = z.object({
  isIncluded: z.boolean(),
  symptoms: z.custom<SymptomAnswers>(),
  photos: z.array(z.custom<FormPhoto>()).max(MAX_CHECK_IN_PHOTO_COUNT, 'tooManyPhotos'),
});

const checkInFieldsSchema = z.object({
  /** Null stands for the time of saving. */
  at: z.custom<Time>().nullable(),
  /** The whole-body symptoms. */
  symptoms: z.custom<SymptomAnswers>(),
  /** The bites that the form lists, by id. */
  bites: z.record(z.string(), biteAnswersSchema),
  note: noteSchema,
});

export type BiteAnswers = z.input<typeof biteAnswersSchema>;
export type CheckInFormValues = z.input<typeof checkInFieldsSchema>;

type BiteStart = Pick<Bite, 'id' | 'bittenAt'>;

export interface ValidCheckInValues {
  time: RecordedTime;
  note: string;
  /** One for each covered bite, with the whole-body symptoms and its own skin symptoms. */
  entries: { biteId: string; symptoms: Symptom[]; photos: FormPhoto[] }[];
}

function validateTime(
  { at }: RecordedTime,
  coveredBites: BiteStart[],
  now: Date,
): ValidationCode | null {
  if (new Date(at) > now) {
    return 'timeInFuture';
  }
  if (coveredBites.length === 0) {
    return 'noBiteIncluded';
  }
  return coveredBites.some(({ bittenAt }) => at < bittenAt) ? 'checkInBeforeBite' : null;
}

function addAnswerIssues(context: z.RefinementCtx, path: string, answers: SymptomAnswers): void {
  for (const code of SYMPTOM_CODES) {
    addFieldIssues(context, { [`${path}.${code}`]: validateAnswer(code, answers[code]) });
  }
}

/** `bites` includes every bite that the form lists. */
export function createCheckInSchema(
  now: Date,
  bites: BiteStart[],
): z.ZodType<ValidCheckInValues, CheckInFormValues> {
  return checkInFieldsSchema.transform((values, context) => {
    const time = recordTime(values.at ?? now);
    const coveredBites = bites.flatMap((bite) => {
      const answers = values.bites[bite.id];
      return answers?.isIncluded ? { id: bite.id, bittenAt: bite.bittenAt, ...answers } : [];
    });

    addFieldIssues(context, { at: validateTime(time, coveredBites, now) });
    addAnswerIssues(context, 'symptoms', values.symptoms);
    for (const { id, symptoms } of coveredBites) {
      addAnswerIssues(context, `bites.${id}.symptoms`, symptoms);
    }

    const wholeBodySymptoms = convertToSymptoms(values.symptoms);
    const entries = coveredBites.map(({ id, symptoms, photos }) => ({
      biteId: id,
      symptoms: [...convertToSymptoms(symptoms), ...wholeBodySymptoms],
      photos,
    }));
    return { time, note: values.note, entries };
  });
}
