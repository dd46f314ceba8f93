import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  IconButton,
  ListRow,
  NoteRow,
  QueryView,
  SectionLabel,
} from '../../components';
import { useOpenNoteForm } from '../../hooks';
import { useNotesQuery } from '../../redux';
import { colors, spacing } from '../../theme';

// A long list would push the results out of reach, and load every photo at once.
const PAGE_SIZE = 20;

export function NoteList({ rallyId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openNoteForm = useOpenNoteForm();
  const notesQuery = useNotesQuery(rallyId);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function locateNote(note) {
    if (note.lat === null) openNoteForm(note);
    else navigation.navigate('RallyMap', { rallyId, pinKey: note.id });
  }

  function renderNote(note) {
    const editButton = (
      <IconButton
        icon="pencil-outline"
        color={colors.mutedText}
        label={t('note.editTitle')}
        style={styles.edit}
        onPress={() => openNoteForm(note)}
      />
    );
    return (
      <NoteRow
        key={note.id}
        note={note}
        accessibilityHint={t('detail.locateNote')}
        trailing={editButton}
        onPress={() => locateNote(note)}
      />
    );
  }

  function renderNotes(notes) {
    if (notes.length === 0)
      return <ListRow icon="notebook-outline" description={t('detail.noNotes')} />;
    return (
      <>
        {[...notes].reverse().slice(0, visibleCount).map(renderNote)}
        {notes.length > visibleCount ? (
          <Button
            variant="text"
            label={t('detail.moreNotes', { count: notes.length - visibleCount })}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        ) : null}
      </>
    );
  }

  return (
    <>
      <SectionLabel>{t('notes.title')}</SectionLabel>
      <Card style={styles.card}>
        <QueryView query={notesQuery}>{renderNotes}</QueryView>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  edit: { marginRight: -spacing.md },
});
