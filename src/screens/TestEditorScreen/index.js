export { TestEditorScreen } from './TestEditorScreen';
