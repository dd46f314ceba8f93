import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { deleteRallies } from '../redux';
import { DeleteDialog } from './ConfirmDialogs';

export function DeleteRallyDialog({ rally, onDeleted, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <DeleteDialog
      title={t('common.deleteNamed', { name: rally.name })}
      body={t(rally.status === 'ended' ? 'deleteRally.body' : 'deleteRally.activeBody')}
      onDelete={() => dispatch(deleteRallies([rally.id]))}
      onDeleted={onDeleted}
      onClose={onClose}
    />
  );
}
