import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { openNewNote, openNote } from '../redux';

/** Returns a function that opens the form for `note`, or for a new note when called without one. */
export function useOpenNoteForm() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return (note) => {
    dispatch(note ? openNote(note) : openNewNote());
    navigation.navigate('NoteForm');
  };
}
