import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { deleteNote } from '../redux';
import { DeleteDialog } from './ConfirmDialogs';

export function DeleteNoteDialog({ note, onDeleted, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  async function handleDelete() {
    await dispatch(deleteNote(note.id));
    onDeleted();
  }

  return (
    <DeleteDialog
      title={t('note.deleteTitle', { type: t(`pinTypes.${note.type}`) })}
      body={t(note.photoUri ? 'note.deleteBodyWithPhoto' : 'note.deleteBody')}
      onDelete={handleDelete}
      onClose={onClose}
    />
  );
}
