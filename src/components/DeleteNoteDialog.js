import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { deleteNote } from '../redux';
import { DeleteDialog } from './ConfirmDialogs';

export function DeleteNoteDialog({ note, onDeleted, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <DeleteDialog
      title={t('note.deleteTitle', { type: t(`pinTypes.${note.type}`) })}
      body={t(note.photoUri ? 'note.deleteBodyWithPhoto' : 'note.deleteBody')}
      onDelete={() => dispatch(deleteNote(note.id))}
      onDeleted={onDeleted}
      onClose={onClose}
    />
  );
}
