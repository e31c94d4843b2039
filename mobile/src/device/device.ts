import { createContext } from 'react';
import { useProvided } from '@/ui/use-provided';
import type { Calendar } from './calendar';
import type { Composer } from './composer';
import type { Haptics } from './haptics';
import type { KeptFiles } from './kept-files';
import type { Location } from './location';
import type { Network } from './network';
import type { OtherApps } from './other-apps';
import type { Picker } from './picker';
import type { Push } from './push';
import type { Release } from './release';
import type { Scanner } from './scanner';
import type { Sharing } from './sharing';
import type { Secrets, Storage } from './storage';
import type { Tracking } from './tracking';

/** All that the app asks of the phone. "Denied" and "unavailable" are results, not errors. */
export interface Device {
  serverUrl: string;
  newId(): string;
  calendar: Calendar;
  composer: Composer;
  haptics: Haptics;
  keptFiles: KeptFiles;
  location: Location;
  network: Network;
  otherApps: OtherApps;
  picker: Picker;
  push: Push;
  release: Release;
  scanner: Scanner;
  secrets: Secrets;
  sharing: Sharing;
  storage: Storage;
  tracking: Tracking;
}

export const DeviceContext = createContext<Device | undefined>(undefined);

export const useDevice = (): Device => useProvided(DeviceContext);
