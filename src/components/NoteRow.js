import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { formatDistanceWithUnit, formatTimeOfDay } from '../format';
import { selectUnits } from '../redux';
import { colors, NOTE_ICONS, noteColors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { NotePhoto } from './NotePhoto';
import { Touchable } from './Touchable';

const MARKER_COLORS = { main: colors.primary, container: colors.primaryContainer };

/** `kind` is a note type or `marker`. */
export function PinIcon({ kind }) {
  const { main, container } = noteColors[kind] ?? MARKER_COLORS;
  return (
    <View style={[styles.icon, { backgroundColor: container }]}>
      <Icon source={NOTE_ICONS[kind] ?? 'map-marker'} size={24} color={main} />
    </View>
  );
}

export function NoteRow({ note, onPress, accessibilityHint, trailing }) {
  const { t } = useTranslation();
  const units = useSelector(selectUnits);
  const typeName = t(`pinTypes.${note.type}`);
  const details = [
    note.text && typeName,
    formatDistanceWithUnit(note.totalMAt, units),
    formatTimeOfDay(note.createdAt),
  ];
  return (
    <View style={styles.container}>
      <Touchable style={styles.row} accessibilityHint={accessibilityHint} onPress={onPress}>
        <PinIcon kind={note.type} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {note.text || typeName}
          </AppText>
          <AppText variant="caption">{details.filter(Boolean).join(' · ')}</AppText>
        </View>
        {note.photoUri ? <NotePhoto fileName={note.photoUri} style={styles.thumbnail} /> : null}
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + 1,
  },
  icon: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.message,
  },
  text: { flex: 1 },
  thumbnail: { width: 48, height: 48, borderRadius: 12 },
});
