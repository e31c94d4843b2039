import { TIME_IN_WORDS } from '@open-house/contract/core/time';
import type { VNode } from 'preact';

/** Words whose times move to the next line whole, and break only if they are wider than it. */
export function WholeTimes({ children }: { children: string }): VNode {
  const parts = children.split(TIME_IN_WORDS);
  return <>{parts.map((part, at) => (at % 2 ? <span class="whole">{part}</span> : part))}</>;
}
