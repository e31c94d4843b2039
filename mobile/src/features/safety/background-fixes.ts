import { createClient, type Call } from '@open-house/contract/core/client';
import { isRefusal, NOT_ALLOWED, SIGNED_OUT } from '@open-house/contract/core/errors';
import { NOT_WATCHED } from '@open-house/contract/safety/endpoints';
import { mayTrack } from '@open-house/contract/safety/plan';
import { loadSession } from '@/api/stored-session';
import type { Device } from '@/device/device';
import type { Fix } from '@/device/location';
import { Outbox } from '@/outbox/outbox';
import { planTime } from './plan-time';
import { reportFix } from './points';
import { safetyLineOf, sendSafetyWrite, type SafetyWrite } from './safety-writes';
import { loadSafety } from './stored-safety';

const REASONS_TO_STOP = [NOT_WATCHED, SIGNED_OUT, NOT_ALLOWED];

/** A pocketed phone runs no timers, so a fix is its one chance to send an alert that had no signal. */
async function sendWhatWaits(device: Device, accountId: string, call: Call): Promise<void> {
  const outbox: Outbox<SafetyWrite> = new Outbox(device, safetyLineOf(accountId), async (write) => {
    await sendSafetyWrite(call, write, outbox.entries.get());
  });
  await outbox.flush();
  outbox.stop();
}

/** Resolves with whether tracking should go on. */
async function passOn(device: Device, fix: Fix): Promise<boolean> {
  const session = await loadSession(device);
  if (!session) return false;
  const call = createClient({ serverUrl: device.serverUrl, token: session.token });
  await sendWhatWaits(device, session.user.id, call);
  const { plan, tracksLocation } = await loadSafety(device.storage, session.user.id);
  if (!plan || !tracksLocation || !mayTrack(plan.events, planTime(plan))) return false;
  try {
    return (await reportFix(call, fix))?.isHosting ?? true;
  } catch (error) {
    return !REASONS_TO_STOP.some((reason) => isRefusal(error, reason));
  }
}

/** Needs no screen: each fix decides from storage alone whether to go on, so tracking ends itself. */
export function handleBackgroundFixes(device: Device): void {
  device.tracking.onFix(async (fix) => {
    if (!(await passOn(device, fix))) await device.tracking.stop();
  });
}
