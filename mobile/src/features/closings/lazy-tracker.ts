import { lazyScreen } from '@/ui/lazy-screen';

export const TRACKER_TITLE = 'Closing tracker';

export const Tracker = lazyScreen(import('./tracker').then((loaded) => loaded.Tracker));
