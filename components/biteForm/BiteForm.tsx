import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnalysisField } from '@/components/analysis/AnalysisField';
import { NoteField } from '@/components/form/NoteField';
import { PersonField } from '@/components/form/PersonField';
import { PhotoField } from '@/components/form/PhotoField';
import { RecordForm } from '@/components/form/RecordForm';
import { Card, CardBody, CardHeader } from '@/components/ui/Card';
import { createBiteSchema, type BiteFormValues } from '@/lib/domain/biteSchema';
import { MAX_BITE_PHOTO_COUNT } from '@/lib/domain/limits';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import type { Task } from '@/lib/hooks/useTask';

import { BiteTimeFields } from './BiteTimeFields';
import { BodySiteField } from './BodySiteField';
import { LocationFields } from './LocationFields';
import { RemovalFields } from './RemovalFields';

interface BiteFormProps {
  title: string;
  initialValues: BiteFormValues;
  firstCheckInAt?: string;
  saveTask: Task<BiteFormValues, string>;
  onSaved: (biteId: string) => void;
}

export function BiteForm({
  title,
  initialValues,
  firstCheckInAt,
  saveTask,
  onSaved,
}: BiteFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm<BiteFormValues>(initialValues, (now) =>
    createBiteSchema(now, firstCheckInAt),
  );
  return (
    <RecordForm title={title} form={form} saveTask={saveTask} onSaved={onSaved}>
      <AnalysisField />
      <BodySiteField />
      <Card>
        <CardHeader icon="person" title={t('biteForm.who')} />
        <CardBody>
          <PersonField />
        </CardBody>
      </Card>
      <BiteTimeFields />
      <PhotoField maxCount={MAX_BITE_PHOTO_COUNT} />
      <RemovalFields />
      <LocationFields />
      <NoteField placeholder={t('biteForm.notePlaceholder')} />
    </RecordForm>
  );
}
