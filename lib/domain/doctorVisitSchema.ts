import { z } from 'zod';

import { recordTime, type RecordedTime, type Time } from './recordedTime';
import { addFieldIssues, noteSchema } from './validation';

const visitFieldsSchema = z.object({
  /** Null stands for the time of saving. */
  at: z.custom<Time>().nullable(),
  note: noteSchema,
});

export type DoctorVisitFormValues = z.input<typeof visitFieldsSchema>;

export function createDoctorVisitSchema(
  now: Date,
): z.ZodType<RecordedTime & { note: string }, DoctorVisitFormValues> {
  return visitFieldsSchema.transform(({ at, note }, context) => {
    const time = recordTime(at ?? now);
    addFieldIssues(context, { at: new Date(time.at) > now ? 'timeInFuture' : null });
    return { ...time, note };
  });
}
