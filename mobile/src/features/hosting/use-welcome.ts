import { NO_BRAND } from '@open-house/contract/brands/brand';
import { USUAL_DOOR_FORM } from '@open-house/contract/door-questions/door-question';
import { doorApi, type Welcome } from '@open-house/contract/door/endpoints';
import { useRead } from '@/api/queries';

const PLAIN: Welcome = { form: USUAL_DOOR_FORM, brand: NO_BRAND };

/** A door's questions and brand. No sign-in waits for them. */
export function useWelcome(eventId: string, meanwhile = PLAIN): Welcome {
  return useRead(doorApi.welcome, { eventId }, { keepOffline: true }).data ?? meanwhile;
}
