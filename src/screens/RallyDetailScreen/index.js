export { RallyDetailScreen } from './RallyDetailScreen';
