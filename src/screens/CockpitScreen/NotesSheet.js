import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Button, Card, NoteRow, QueryView, StateView } from '../../components';
import { useOpenNoteForm } from '../../hooks';
import { selectRally, useNotesQuery } from '../../redux';
import { colors, spacing } from '../../theme';

export function NotesSheet() {
  const { t } = useTranslation();
  const openNoteForm = useOpenNoteForm();
  const notesQuery = useNotesQuery(useSelector(selectRally).id);
  const noteCount = notesQuery.data?.length;

  function renderNotes(notes) {
    if (notes.length === 0) {
      return (
        <StateView
          icon="map-marker-plus-outline"
          title={t('notes.emptyTitle')}
          body={t('notes.emptyBody')}
        />
      );
    }
    return (
      <FlatList
        data={notes}
        renderItem={({ item }) => <NoteRow note={item} onPress={() => openNoteForm(item)} />}
      />
    );
  }

  return (
    <Card style={styles.sheet}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {t('notes.title')}
          {noteCount ? <AppText color={colors.mutedText}> {noteCount}</AppText> : null}
        </AppText>
        <Button icon="plus" label={t('note.addTitle')} onPress={() => openNoteForm()} />
      </View>
      <QueryView query={notesQuery}>{renderNotes}</QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, marginHorizontal: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, marginLeft: spacing.xs },
});
