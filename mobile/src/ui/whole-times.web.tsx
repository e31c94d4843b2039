import { TIME_IN_WORDS } from '@open-house/contract/core/time';
import type { ReactNode } from 'react';

const ON_ONE_LINE = { whiteSpace: 'nowrap' };

/** By style and not by unseen characters, which would be copied and would spoil a search of the page. */
export function keepTimesWhole(words: string): ReactNode {
  return words.split(TIME_IN_WORDS).map((part, at) =>
    at % 2 ? (
      <span key={at} style={ON_ONE_LINE}>
        {part}
      </span>
    ) : (
      part
    ),
  );
}
