import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { messageRemoved, selectToast } from '../redux';
import { radii } from '../theme';
import { AppText } from './AppText';

export function AppSnackbar() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);
  if (!toast) return null;
  return (
    <Snackbar visible style={styles.snackbar} onDismiss={() => dispatch(messageRemoved(toast.id))}>
      <AppText variant="message">{t(toast.translationKey)}</AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: radii.message },
});
