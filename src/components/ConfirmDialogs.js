import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../hooks';
import { AppDialog } from './AppDialog';
import { Button } from './Button';
import { ErrorText } from './TextField';

/** Runs `onDelete` on confirmation, and stays open with the reason if it rejects. */
export function DeleteDialog({ title, body, onDelete, onDeleted, onClose }) {
  const { t } = useTranslation();
  const { runAction, isBusy, hasFailed } = useAsyncAction();

  async function handleDelete() {
    if (!(await runAction(onDelete))) return;
    onDeleted?.();
    onClose();
  }

  return (
    <AppDialog title={title} body={body} onDismiss={onClose}>
      <ErrorText>{hasFailed && t('errors.deleteFailed')}</ErrorText>
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('common.delete')}
        testID="confirm-delete"
        isBusy={isBusy}
        onPress={handleDelete}
      />
      <Button variant="raised" label={t('common.cancel')} onPress={onClose} />
    </AppDialog>
  );
}

/** Takes the result of `useDiscardGuard`. */
export function DiscardDialog({ guard }) {
  const { t } = useTranslation();
  if (!guard.isConfirming) return null;
  return (
    <AppDialog title={t('discard.title')} body={t('discard.body')} onDismiss={guard.keepEditing}>
      <Button label={t('discard.keep')} onPress={guard.keepEditing} />
      <Button variant="danger" label={t('discard.confirm')} onPress={guard.discardChanges} />
    </AppDialog>
  );
}
