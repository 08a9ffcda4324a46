import { useRef, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ControlLockContext } from '@/components/ui/ControlLockContext';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useTaskResult, type Task } from '@/lib/hooks/useTask';

import { DiscardGuard } from './DiscardGuard';
import { RecordFormContext, type SaveQuestionHandle } from './RecordFormContext';
import { SaveBar } from './SaveBar';

interface FormGuardProps {
  isSaving: boolean;
  isFinished: boolean;
}

/** Reads `isDirty` here, so that the first change does not render every field again. */
function FormGuard({ isSaving, isFinished }: FormGuardProps): ReactElement {
  const { isDirty } = useFormState();
  return <DiscardGuard hasUnsavedChanges={isDirty && !isFinished} isSaving={isSaving} />;
}

interface RecordFormProps<Values extends FieldValues, Result> {
  title: string;
  form: UseFormReturn<Values>;
  saveTask: Task<Values, Result>;
  onSaved: (result: Result) => void;
  deleteTask?: Task<void, void>;
  headerAction?: ReactNode;
  /** Shown above Save. */
  footerNote?: ReactNode;
  children: ReactNode;
}

/** The frame of a form: Save, its errors, the lock while it runs, and the question before discarding. */
export function RecordForm<Values extends FieldValues, Result>({
  title,
  form,
  saveTask,
  onSaved,
  deleteTask,
  headerAction,
  footerNote,
  children,
}: RecordFormProps<Values, Result>): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldsRef = useRef<View>(null);
  const questionRef = useRef<SaveQuestionHandle>(null);
  const isDeleting = deleteTask !== undefined && (deleteTask.isPending || deleteTask.isSuccess);
  const isFinished = saveTask.isSuccess || isDeleting;
  const isLocked = saveTask.isPending || isFinished;

  useTaskResult(saveTask, onSaved);

  function scrollToField(field: View): void {
    if (fieldsRef.current) {
      field.measureLayout(fieldsRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
    }
  }

  function saveForm(): void {
    void form.handleSubmit((values) => saveTask.runTask(values))();
  }

  function askOrSave(): void {
    void form.handleSubmit((values) => {
      if (questionRef.current?.isNeeded()) {
        questionRef.current.askQuestion();
      } else {
        saveTask.runTask(values);
      }
    })();
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={title}
        scrollRef={scrollRef}
        headerAction={headerAction}
        footer={
          <>
            {footerNote}
            <SaveBar saveError={saveTask.error} isBusy={isLocked} onSave={askOrSave} />
          </>
        }
      >
        <View ref={fieldsRef} collapsable={false} style={styles.fields}>
          <ControlLockContext value={isLocked}>
            <RecordFormContext
              value={{ questionRef, saveForm, scrollToField, saveError: saveTask.error }}
            >
              {children}
            </RecordFormContext>
          </ControlLockContext>
        </View>
      </Screen>
      <FormGuard isSaving={saveTask.isPending} isFinished={isFinished} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});
