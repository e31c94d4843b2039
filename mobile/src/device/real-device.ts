import { Platform } from 'react-native';
import { calendar } from './calendar';
import { composer } from './composer';
import type { Device } from './device';
import { haptics } from './haptics';
import { keptFiles } from './kept-files';
import { location } from './location';
import { network } from './network';
import { newId } from './new-id';
import { otherApps } from './other-apps';
import { picker } from './picker';
import { push } from './push';
import { release } from './release';
import { scanner } from './scanner';
import { secrets } from './secrets';
import { sharing } from './sharing';
import { storage } from './storage';
import { tracking } from './tracking';

function serverUrl(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const configured = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!configured) throw new Error('Set EXPO_PUBLIC_SERVER_URL when you build the phone app.');
  return configured;
}

export const realDevice: Device = {
  serverUrl: serverUrl(),
  newId,
  calendar,
  composer,
  haptics,
  keptFiles,
  location,
  network,
  otherApps,
  picker,
  push,
  release,
  scanner,
  secrets,
  sharing,
  storage,
  tracking,
};
