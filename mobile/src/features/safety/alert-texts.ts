// Plain ASCII: one other character would more than double the parts that a weak signal must carry.
import { links } from '@open-house/contract/core/links';
import { formatDay, formatTime } from '@open-house/contract/core/time';
import { formatAddress } from '@open-house/contract/listings/listing';
import { EMERGENCY_NUMBER, type OwnAlert } from '@open-house/contract/safety/alert';
import { mapLink, type Point } from '@open-house/contract/safety/whereabouts';

export interface Sender {
  name: string;
  serverUrl: string;
}

export function panicText(
  { name, serverUrl }: Sender,
  { firedAt, home, token }: OwnAlert,
  point: Point | null,
): string {
  const zone = home?.timeZone;
  const map = mapLink({ point, home });
  return [
    `I need help. Panic alert from ${name}, ${formatDay(firedAt, zone)} at ${formatTime(firedAt, zone)}.`,
    home && `My event is at ${formatAddress(home)}.`,
    `Call me. If I don't answer, call ${EMERGENCY_NUMBER}.`,
    map && `Map: ${map}`,
    `Latest position: ${serverUrl}${links.panicAlert(token)}`,
  ]
    .filter(Boolean)
    .join('\n');
}

export function testText({ name, serverUrl }: Sender, token: string): string {
  return `TEST ONLY, I'm fine. This is ${name}. You're my emergency contact while I host open houses. A real alert has my address and a link like this one: ${serverUrl}${links.panicAlert(token)}`;
}

export function allClearText({ name }: Sender): string {
  return `All clear. This is ${name}, and I'm safe. If you called ${EMERGENCY_NUMBER}, please tell them.`;
}
