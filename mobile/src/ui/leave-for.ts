import { toast } from './toast';

/** Waits for another app to open, and says so when the device has none for the job. */
export async function leaveFor(opening: Promise<string>): Promise<void> {
  if ((await opening) === 'unavailable') toast.error('This device has no app for that.');
}
