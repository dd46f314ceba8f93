import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { formatDistanceWithUnit, formatPosition, formatTimeOfDay } from '../../format';
import { useBackAction, useOpenNoteForm } from '../../hooks';
import { deleteMarker, labelMarker, selectUnits } from '../../redux';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button, IconButton } from '../Button';
import { DeleteDialog } from '../ConfirmDialogs';
import { DeleteNoteDialog } from '../DeleteNoteDialog';
import { NameDialog } from '../NameDialog';
import { NotePhotoButton } from '../NotePhoto';
import { PinIcon } from '../NoteRow';

function PinCardFrame({ kind, title, details, editLabel, onEdit, onDelete, onClose, children }) {
  const { t } = useTranslation();
  useBackAction(onClose);
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <PinIcon kind={kind} />
        <View style={styles.flexible}>
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption">{details.join(' · ')}</AppText>
        </View>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {children}
      <View style={styles.row}>
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('common.delete')}
          style={styles.flexible}
          onPress={onDelete}
        />
        <Button icon="pencil-outline" label={editLabel} style={styles.flexible} onPress={onEdit} />
      </View>
    </View>
  );
}

function NoteCard({ note, onClose }) {
  const { t } = useTranslation();
  const units = useSelector(selectUnits);
  const openNoteForm = useOpenNoteForm();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <PinCardFrame
      kind={note.type}
      title={t(`pinTypes.${note.type}`)}
      details={[
        formatDistanceWithUnit(note.totalMAt, units),
        t('note.interval', { distance: formatDistanceWithUnit(note.intervalMAt, units) }),
        formatTimeOfDay(note.createdAt),
      ]}
      editLabel={t('common.edit')}
      onEdit={() => openNoteForm(note)}
      onDelete={() => setIsDeleting(true)}
      onClose={onClose}
    >
      {note.photoUri || note.text ? (
        <ScrollView style={styles.body} contentContainerStyle={styles.bodyContent}>
          {note.text ? <AppText variant="bodyStrong">{note.text}</AppText> : null}
          {note.photoUri ? <NotePhotoButton fileName={note.photoUri} style={styles.photo} /> : null}
        </ScrollView>
      ) : null}
      {isDeleting ? (
        <DeleteNoteDialog note={note} onDeleted={onClose} onClose={() => setIsDeleting(false)} />
      ) : null}
    </PinCardFrame>
  );
}

function MarkerCard({ marker, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [dialog, setDialog] = useState(null);
  const title = marker.label ?? t('pinTypes.marker');
  return (
    <PinCardFrame
      kind="marker"
      title={title}
      details={[formatPosition(marker), formatTimeOfDay(marker.createdAt)]}
      editLabel={t('marker.addLabel')}
      onEdit={() => setDialog('label')}
      onDelete={() => setDialog('delete')}
      onClose={onClose}
    >
      {dialog === 'label' ? (
        <NameDialog
          title={t('marker.labelTitle')}
          label={t('marker.label')}
          initialName={marker.label ?? ''}
          isOptional
          onSave={(label) => dispatch(labelMarker(marker.id, label))}
          onClose={() => setDialog(null)}
        />
      ) : null}
      {dialog === 'delete' ? (
        <DeleteDialog
          title={t('common.deleteNamed', { name: title })}
          body={t('marker.deleteBody')}
          onDelete={() => dispatch(deleteMarker(marker.id))}
          onClose={() => setDialog(null)}
        />
      ) : null}
    </PinCardFrame>
  );
}

/** The details of a pin from `useRallyPins`, with its actions. */
export function PinCard({ pin, onClose }) {
  if (pin.kind === 'marker') return <MarkerCard marker={pin.record} onClose={onClose} />;
  return <NoteCard note={pin.record} onClose={onClose} />;
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
  body: { flexGrow: 0, maxHeight: 164 },
  bodyContent: { gap: spacing.sm },
  photo: { width: '100%', height: 132 },
});
