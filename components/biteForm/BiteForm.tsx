import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnalysisField } from '@/components/analysis/AnalysisField';
import { NoteField } from '@/components/form/NoteField';
import { PhotoField } from '@/components/form/PhotoField';
import { RecordForm } from '@/components/form/RecordForm';
import { Card, CardBody, CardHeader } from '@/components/ui/Card';
import { createBiteSchema, type BiteFormValues } from '@/lib/domain/biteSchema';
import type { CheckIn } from '@/lib/domain/entities';
import { MAX_BITE_PHOTO_COUNT } from '@/lib/domain/limits';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import type { Task } from '@/lib/hooks/useTask';

import { BodySiteField } from './BodySiteField';
import { DetailRows } from './DetailRows';
import { DetailsNote } from './DetailsNote';
import { PersonField } from './PersonField';

interface BiteFormProps<Result> {
  title: string;
  initialValues: BiteFormValues;
  /** The values of a stored bite are no presets, so they are not repeated above Save. */
  isStored?: boolean;
  /** Of the bite that is edited, in time order. */
  checkIns?: CheckIn[];
  saveTask: Task<BiteFormValues, Result>;
  onSaved: (result: Result) => void;
}

export function BiteForm<Result>({
  title,
  initialValues,
  isStored = false,
  checkIns = [],
  saveTask,
  onSaved,
}: BiteFormProps<Result>): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm<BiteFormValues>(initialValues, (now) =>
    createBiteSchema(now, checkIns[0]?.at),
  );
  const [rowsLayout, setRowsLayout] = useState({ y: 0, height: 0 });
  return (
    <RecordForm
      title={title}
      form={form}
      saveTask={saveTask}
      onSaved={onSaved}
      footerNote={!isStored && <DetailsNote rowsLayout={rowsLayout} />}
    >
      <PersonField checkInCount={checkIns.length} />
      <BodySiteField />
      <View onLayout={({ nativeEvent }) => setRowsLayout(nativeEvent.layout)}>
        <DetailRows />
      </View>
      <Card>
        <CardHeader icon="photos" title={t('photos.title')} />
        <CardBody>
          <PhotoField name="photos" maxCount={MAX_BITE_PHOTO_COUNT} />
        </CardBody>
      </Card>
      <AnalysisField />
      <NoteField placeholder={t('biteForm.notePlaceholder')} />
    </RecordForm>
  );
}
