import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { isDraftPhoto, type DraftAnalysis, type FormPhoto } from '@/lib/domain/photo';
import { useDependencies } from '@/lib/hooks/useDependencies';
import type { Task } from '@/lib/hooks/useTask';
import { deleteDraftFiles, ImageRenderError } from '@/lib/services/imageFiles';

import { DiscardGuard } from './DiscardGuard';
import { ScrollToFieldContext } from './FieldAnchor';

interface ImageValues {
  photos: FormPhoto[];
  analysis?: DraftAnalysis | null;
}

interface RecordFormProps<Values extends ImageValues> {
  title: string;
  form: UseFormReturn<Values>;
  /** Its result is the id of the saved record. */
  saveTask: Task<Values, string>;
  onSaved: (recordId: string) => void;
  /** The record no longer exists, so leaving needs no confirmation. */
  isDeleted?: boolean;
  children: ReactNode;
}

/** The frame of the bite and check-in forms: Save, its errors, and the question before discarding. */
export function RecordForm<Values extends ImageValues>({
  title,
  form,
  saveTask,
  onSaved,
  isDeleted = false,
  children,
}: RecordFormProps<Values>): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldsRef = useRef<View>(null);
  const { isDirty, errors } = form.formState;

  // An effect, so that navigation starts after the render that lifts the discard guard.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (saveTask.result !== undefined) {
      handleSaved(saveTask.result);
    }
  }, [saveTask.result]);

  function scrollToField(field: View): void {
    if (fieldsRef.current) {
      field.measureLayout(fieldsRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
    }
  }

  function getErrorMessage(): string | undefined {
    const { error } = saveTask;
    if (Object.keys(errors).length > 0) {
      return t('form.invalid');
    }
    if (error instanceof ImageRenderError && error.uri !== form.getValues().analysis?.uri) {
      const photoIndex = form
        .getValues()
        .photos.findIndex((photo) => isDraftPhoto(photo) && photo.uri === error.uri);
      return photoIndex < 0 ? undefined : t('form.photoUnreadable', { number: photoIndex + 1 });
    }
    return error ? t('form.saveFailed') : undefined;
  }

  function deleteDrafts(): void {
    const { photos, analysis } = form.getValues();
    const draftPhotos = photos.filter(isDraftPhoto);
    void deleteDraftFiles(dependencies, analysis ? [...draftPhotos, analysis] : draftPhotos);
  }

  const footer = (
    <>
      <FieldError message={getErrorMessage()} />
      <Button
        label={saveTask.error ? t('common.retry') : t('common.save')}
        isBusy={saveTask.isPending || saveTask.isSuccess}
        onPress={() => void form.handleSubmit((values) => saveTask.runTask(values))()}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title={title} footer={footer} scrollRef={scrollRef}>
        <ScrollToFieldContext value={scrollToField}>
          <View ref={fieldsRef} collapsable={false} style={styles.fields}>
            {children}
          </View>
        </ScrollToFieldContext>
      </Screen>
      <DiscardGuard
        hasUnsavedChanges={isDirty && !saveTask.isSuccess && !isDeleted}
        onDiscard={deleteDrafts}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});
