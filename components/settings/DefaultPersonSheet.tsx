import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PersonField } from '@/components/form/PersonField';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { personNameSchema } from '@/lib/domain/validation';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { updateDefaultPerson } from '@/lib/services/settings';

const formSchema = z.object({ personName: personNameSchema });

interface DefaultPersonSheetProps {
  personName: string;
  onClose: () => void;
}

export function DefaultPersonSheet({ personName, onClose }: DefaultPersonSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({ personName }, () => formSchema);
  const saveTask = useServiceMutation(updateDefaultPerson);
  const submitForm = form.handleSubmit((values) => saveTask.runTask(values.personName, onClose));

  return (
    <Sheet isVisible onClose={onClose}>
      <Text role="heading" variant="heading">
        {t('settings.defaultPerson.title')}
      </Text>
      <Text color="textSecondary">{t('settings.defaultPerson.message')}</Text>
      <FormProvider {...form}>
        <PersonField />
      </FormProvider>
      <FieldError message={saveTask.error ? t('settings.saveFailed') : undefined} />
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button
          label={t('common.save')}
          isBusy={saveTask.isPending}
          onPress={() => void submitForm()}
        />
      </ButtonRow>
    </Sheet>
  );
}
