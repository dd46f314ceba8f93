import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH, normalizeName, validateName } from '../format';
import { useAsyncAction } from '../hooks';
import { AppDialog, DialogActionRow } from './AppDialog';
import { Button } from './Button';
import { TextField } from './TextField';

export function useNameError(name, options) {
  const { t } = useTranslation();
  const error = validateName(name, options);
  return error && t(`nameErrors.${error}`, { max: MAX_NAME_LENGTH });
}

/** Asks for a name and awaits `onSave`. A failed save keeps the typed text. */
export function NameDialog({ title, label, initialName, isOptional, onSave, onClose }) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const { runAction, isBusy, hasFailed } = useAsyncAction();
  const nameError = useNameError(name, { isOptional });

  async function handleSave() {
    if (!nameError && (await runAction(() => onSave(normalizeName(name))))) onClose();
  }

  return (
    <AppDialog title={title} hasInput onDismiss={onClose}>
      <TextField
        label={label ?? t('common.name')}
        value={name}
        error={nameError ?? (hasFailed && t('errors.saveFailed'))}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={handleSave}
      />
      <DialogActionRow>
        <Button variant="text" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('common.save')} isBusy={isBusy} onPress={handleSave} />
      </DialogActionRow>
    </AppDialog>
  );
}
