export { NoteFormScreen } from './NoteFormScreen';
