export { ShareNameScreen } from './share-name-screen';
export { ThreadScreen } from './thread-screen';
