import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectUndoOffer, undoLatestAction } from '../../redux';

export function useUndoMessage() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const offer = useSelector(selectUndoOffer);
  if (!offer) return null;
  const action = { label: t('common.undo'), onPress: () => dispatch(undoLatestAction()) };
  return { id: offer.id, tone: 'neutral', icon: offer.icon, text: offer.text, action };
}
