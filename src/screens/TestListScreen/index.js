export { TestListScreen } from './TestListScreen';
