import { nativeHalf } from './native-halves';
import { NativeModules } from 'react-native';

/** Neither says whether the person went on or cancelled. */
export const shareSheet = jest.fn(async () => null);
export const viewer = jest.fn(async () => null);

nativeHalf('ExpoSharing', { shareAsync: shareSheet });
NativeModules.RNDocumentViewer = { viewDocument: viewer };

/** From the disk in memory that expo-file-system ships for tests. */
export const textAt = (uri) => new (jest.requireActual('expo-file-system').File)(uri).textSync();
