import {
  HEARTBEAT_MS,
  LIVE_PATH,
  type LiveGreeting,
  type LiveMessage,
} from '@open-house/contract/core/live';
import type { Device } from '@/device/device';

const LONGEST_RETRY_MS = 15_000;

/** Keeps one socket open, through drops and silence. Gives the function that closes it. */
export function keepLiveSocket(
  { serverUrl, network }: Pick<Device, 'serverUrl' | 'network'>,
  greeting: LiveGreeting,
  onMessage: (message: LiveMessage) => void,
): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function close(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onclose = socket.onmessage = null;
    socket.close();
  }

  function reopenIn(milliseconds: number): void {
    clearTimeout(timer);
    timer = setTimeout(open, milliseconds);
  }

  function open(): void {
    close();
    // A dead connection can look open for minutes, so missed heartbeats count as a drop.
    reopenIn(2 * HEARTBEAT_MS);
    socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + LIVE_PATH);
    socket.onopen = () => socket?.send(JSON.stringify(greeting));
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      failures = 0;
      reopenIn(2 * HEARTBEAT_MS);
      onMessage(JSON.parse(data) as LiveMessage);
    };
    // The random share spreads out the phones that one server restart dropped together.
    socket.onclose = () =>
      reopenIn(Math.min(500 * 2 ** failures++, LONGEST_RETRY_MS) * (0.5 + Math.random()));
  }

  open();
  // A move between Wi-Fi and the cell network kills a socket with no sign.
  const stopListening = network.onChange((isConnected) => isConnected && open());
  return () => {
    stopListening();
    close();
  };
}
