import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button, ErrorText, IconButton, NotePhotoButton } from '../../components';
import { useAsyncAction } from '../../hooks';
import { draftChanged, pickNotePhoto } from '../../redux';
import { useServices } from '../../services';
import { radii, spacing } from '../../theme';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-outline' };

function AttachedPhoto({ fileName }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <View>
      <NotePhotoButton fileName={fileName} style={styles.photo} />
      <IconButton
        variant="secondary"
        icon="trash-can-outline"
        label={t('note.removePhoto')}
        style={styles.remove}
        onPress={() => dispatch(draftChanged({ photoUri: null }))}
      />
    </View>
  );
}

export function PhotoField({ fileName }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { system } = useServices();
  const { runAction } = useAsyncAction();
  const [failure, setFailure] = useState(null);

  function pickPhoto(source) {
    runAction(async () => setFailure(await dispatch(pickNotePhoto(source))));
  }

  return (
    <>
      <View style={styles.sources}>
        {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
          <Button
            key={source}
            isLarge
            variant="secondary"
            icon={icon}
            label={t(`note.${source}`)}
            style={styles.source}
            onPress={() => pickPhoto(source)}
          />
        ))}
      </View>
      <ErrorText>{failure && t(`note.photoErrors.${failure}`)}</ErrorText>
      {failure === 'denied' ? (
        <Button variant="text" label={t('common.openSettings')} onPress={system.openSettings} />
      ) : null}
      {fileName ? <AttachedPhoto fileName={fileName} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: spacing.sm },
  source: { flex: 1 },
  photo: { width: '100%', height: 170, borderRadius: radii.largeButton },
  remove: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
