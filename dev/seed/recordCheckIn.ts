import { getCheckInValues, listBiteAnswers } from '@/lib/domain/checkInFormValues';
import {
  SKIN_SYMPTOM_CODES,
  WHOLE_BODY_SYMPTOM_CODES,
  type Severity,
  type SymptomCode,
} from '@/lib/domain/entities';
import type { FormPhoto } from '@/lib/domain/photo';
import { DETAIL_TYPES, type SymptomAnswers } from '@/lib/domain/symptomAnswers';
import { saveCheckIn } from '@/lib/services/checkIns';
import { loadNewCheckInScope, loadStoredCheckInScope } from '@/lib/services/checkInScope';
import type { ServiceContext } from '@/lib/services/serviceContext';

export interface CheckInInput {
  /** The check-in to replace. */
  groupId?: string;
  at?: Date;
  severities?: Partial<Record<SymptomCode, Severity>>;
  rashDiameter?: string;
  temperature?: string;
  otherText?: string;
  photos?: FormPhoto[];
  note?: string;
  excludedBiteIds?: string[];
}

function buildAnswers(codes: readonly SymptomCode[], input: CheckInInput): SymptomAnswers {
  const details = {
    diameter: input.rashDiameter,
    temperature: input.temperature,
    text: input.otherText,
  };
  return Object.fromEntries(
    codes.map((code) => {
      const severity = input.severities?.[code] ?? null;
      const detailType = DETAIL_TYPES[code];
      return [
        code,
        {
          isPresent: severity !== null,
          severity,
          detail: (detailType && details[detailType]) ?? '',
        },
      ];
    }),
  );
}

/**
 * Fills in and saves the check-in that opens from `biteId`, and returns its `groupId`. It covers the
 * person's watched bites; skin symptoms and photos go to `biteId`.
 */
export async function recordCheckIn(
  context: ServiceContext,
  biteId: string,
  input: CheckInInput = {},
): Promise<string> {
  const { groupId, photos = [], note = '', excludedBiteIds = [] } = input;
  const scope =
    groupId === undefined
      ? loadNewCheckInScope(context, [biteId])
      : loadStoredCheckInScope(context, groupId);
  if (!scope) {
    throw new Error(`No row has biteId ${biteId} and groupId ${String(groupId)}`);
  }
  const now = context.getCurrentTime();
  const initialValues = getCheckInValues(scope, now);
  const at = input.at ?? initialValues.at;
  const bites = listBiteAnswers(scope, at ?? now, {
    ...initialValues.bites,
    [biteId]: { isIncluded: true, symptoms: buildAnswers(SKIN_SYMPTOM_CODES, input), photos },
  });
  for (const [id, answers] of Object.entries(bites)) {
    answers.isIncluded &&= !excludedBiteIds.includes(id);
  }
  const symptoms = buildAnswers(WHOLE_BODY_SYMPTOM_CODES, input);
  return (await saveCheckIn(context, { at, symptoms, bites, note }, { groupId })).groupId;
}
