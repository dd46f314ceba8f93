import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AppDialog, Button } from '../../components';
import { useGpsStatus, useLiveReading } from '../../hooks';
import { stopRally } from '../../redux';

export function StopDialog({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { totalText, units, status } = useLiveReading();
  const isGpsLost = useGpsStatus() === 'lost';
  const isPaused = status === 'paused';

  function closeAndRun(action) {
    onClose();
    action();
  }

  return (
    <AppDialog
      title={t('stop.title', { distance: `${totalText}\u00A0${units}` })}
      body={isGpsLost ? `${t('stop.body')} ${t('stop.gpsLost')}` : t('stop.body')}
      onDismiss={onClose}
    >
      <Button isLarge label={t(isPaused ? 'stop.keepPaused' : 'stop.keep')} onPress={onClose} />
      <Button
        variant="danger"
        label={t('stop.end')}
        onPress={() => closeAndRun(() => dispatch(stopRally()))}
      />
      <Button
        variant="text"
        label={t(isPaused ? 'stop.homePaused' : 'stop.home')}
        onPress={() => closeAndRun(navigation.popToTop)}
      />
    </AppDialog>
  );
}
