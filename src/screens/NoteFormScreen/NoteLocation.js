import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { AppText } from '../../components';
import { formatDistanceWithUnit, formatPosition } from '../../format';
import { selectIsRallyActive, selectUnits } from '../../redux';
import { colors, spacing } from '../../theme';

export function NoteLocation({ note, isStale }) {
  const { t } = useTranslation();
  const units = useSelector(selectUnits);
  const isRallyActive = useSelector(selectIsRallyActive);
  const hasPosition = note.lat !== null;
  const missingPositionText = t(isRallyActive ? 'note.awaitingPosition' : 'note.noPosition');
  return (
    <View style={styles.row}>
      <Icon
        source={
          hasPosition && !isStale ? 'map-marker-check-outline' : 'map-marker-question-outline'
        }
        size={24}
        color={colors.mutedText}
      />
      <View style={styles.text}>
        <AppText variant="message">
          {t('note.pinnedAt', { distance: formatDistanceWithUnit(note.totalMAt, units) })}
          {' · '}
          {t('note.interval', { distance: formatDistanceWithUnit(note.intervalMAt, units) })}
        </AppText>
        <AppText variant="caption">
          {hasPosition ? formatPosition(note) : missingPositionText}
        </AppText>
        {isStale ? (
          <AppText variant="caption" color={colors.warning}>
            {t('note.stalePosition')}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
  text: { flex: 1, gap: 2 },
});
