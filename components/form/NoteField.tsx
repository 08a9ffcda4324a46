import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardBody } from '@/components/ui/Card';

import { FormTextField } from './FormTextField';

interface NoteFieldProps {
  placeholder: string;
}

export function NoteField({ placeholder }: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CardBody>
        <FormTextField name="note" multiline label={t('terms.note')} placeholder={placeholder} />
      </CardBody>
    </Card>
  );
}
