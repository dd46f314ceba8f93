import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { AppText, Button } from '../../components';
import { exportRally, showToast } from '../../redux';
import { spacing } from '../../theme';

const FORMAT_ICONS = { gpx: 'export-variant', json: 'code-json' };

export function ExportButtons({ rally }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [busyExtension, setBusyExtension] = useState(null);

  async function handleExport(extension) {
    setBusyExtension(extension);
    try {
      await dispatch(exportRally(rally, extension));
    } catch {
      dispatch(showToast('errors.exportFailed'));
    }
    setBusyExtension(null);
  }

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        {Object.entries(FORMAT_ICONS).map(([extension, icon]) => (
          <Button
            key={extension}
            isLarge
            variant="secondary"
            icon={icon}
            label={t('detail.export', { format: extension.toUpperCase() })}
            isBusy={busyExtension === extension}
            disabled={busyExtension !== null}
            style={styles.button}
            onPress={() => handleExport(extension)}
          />
        ))}
      </View>
      <AppText variant="caption" align="center">
        {t('detail.exportNote')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
