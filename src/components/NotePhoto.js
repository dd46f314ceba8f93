import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { useServices } from '../services';
import { colors, radii } from '../theme';
import { Touchable } from './Touchable';

export function NotePhoto({ fileName, style, ...imageProps }) {
  const { t } = useTranslation();
  const { photoStore } = useServices();
  return (
    <Image
      source={{ uri: photoStore.getUri(fileName) }}
      alt={t('note.photo')}
      // Android would otherwise keep every full-size bitmap of a list in memory.
      resizeMethod="resize"
      style={[styles.photo, style]}
      {...imageProps}
    />
  );
}

/** A photo that opens full screen when tapped. */
export function NotePhotoButton({ fileName, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('note.viewPhoto')}
      onPress={() => navigation.navigate('Photo', { fileName })}
    >
      <NotePhoto fileName={fileName} style={style} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.message, backgroundColor: colors.surfaceVariant },
});
