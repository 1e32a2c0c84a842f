// The frame of every editor: the submit button, save errors, deletion, and the question before
// unsaved changes are lost.
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FormProvider } from 'react-hook-form';
import { FormScrollView } from '../../components/form';
import { Banner, Button, ConfirmDialog, Screen, goBack } from '../../components/kit';
import { GUTTER, SHORT_WINDOW_HEIGHT } from '../../constants/layout';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../locales';
import { FieldError } from '../../utils/FieldError';

/**
 * `onSubmit(values)` may throw; after it succeeds, `onSubmitted` leaves the screen. `deletion` is
 * `{ label, title, message, confirmLabel, onDelete, onDeleted? }` and adds a button at the end.
 */
export default function EditorScreen({
  form,
  submitLabel = t('common.save'),
  onSubmit,
  onSubmitted = goBack,
  deletion,
  children,
  ...headerProps
}) {
  const { errors, isDirty, isSubmitting } = form.formState;
  const { height } = useWindowDimensions();
  const guard = useLeaveGuard(isDirty);
  // A second tap can arrive before `isSubmitting` renders, or while the screen is closing.
  const isSubmitLocked = useRef(false);

  async function submitValues(values) {
    if (isSubmitLocked.current) return;
    isSubmitLocked.current = true;
    try {
      await onSubmit(values);
    } catch (error) {
      isSubmitLocked.current = false;
      showSubmitError(form, error);
      return;
    }
    guard.releaseGuard();
    onSubmitted();
  }

  function deleteRecord() {
    const { onDelete, onDeleted = goBack } = deletion;
    onDelete();
    guard.releaseGuard();
    onDeleted();
  }

  const submitButton = (
    <Button label={submitLabel} isBusy={isSubmitting} onPress={form.handleSubmit(submitValues)} />
  );
  // In landscape, a footer above the keyboard would leave no height for the field.
  const buttonSlot =
    height < SHORT_WINDOW_HEIGHT ? { actions: submitButton } : { footer: submitButton };
  return (
    <Screen isScrollable={false} {...buttonSlot} {...headerProps}>
      {errors.root && <Banner tone="danger" message={errors.root.message} style={styles.error} />}
      <FormScrollView>
        <FormProvider {...form}>{children}</FormProvider>
        {deletion && <DeleteButton {...deletion} onDelete={deleteRecord} />}
      </FormScrollView>
      {guard.isBlocking && (
        <ConfirmDialog
          isDestructive
          title={t('editor.discardTitle')}
          message={t('editor.discardMessage')}
          confirmLabel={t('editor.discard')}
          cancelLabel={t('editor.keepEditing')}
          onConfirm={guard.resumeNavigation}
          onCancel={guard.cancelNavigation}
        />
      )}
    </Screen>
  );
}

function showSubmitError(form, error) {
  if (error instanceof FieldError) {
    form.setError(error.fieldName, { message: error.message }, { shouldFocus: true });
  } else {
    form.setError('root', { message: t('editor.saveFailed', { reason: error.message }) });
  }
}

function DeleteButton({ label, title, message, confirmLabel, onDelete }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <Button
        label={label}
        icon="trash-outline"
        variant="secondaryDanger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={title}
          message={message}
          confirmLabel={confirmLabel}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { margin: GUTTER, marginBottom: 0 },
});
