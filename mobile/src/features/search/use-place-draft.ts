import { zip } from '@open-house/contract/core/fields';
import { parsePlace, type Place } from '@open-house/contract/search/place';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAgentRegions } from '@/features/agents/use-agent-regions';

/** What has been typed in the search box since the last search. */
export interface PlaceDraft {
  text?: string;
  /** Undefined when nothing was typed, or half a ZIP. */
  place?: Place;
  error?: string;
  setText: (text: string) => void;
  /** Ends the draft if a place was searched for, and otherwise says what is wrong with it. */
  settle: (searched: Place | undefined) => void;
}

export function usePlaceDraft(): PlaceDraft {
  const [{ text, error }, setDraft] = useState<{ text?: string; error?: string }>({});
  const typed = parsePlace(text ?? '', useAgentRegions());
  return {
    text,
    error,
    place: text !== undefined && zip.isValidSync(typed.zip) ? typed : undefined,
    setText: (edited) => setDraft({ text: edited }),
    settle(searched) {
      if (text && !searched) return setDraft({ text, error: 'ZIP must be 5 digits.' });
      setDraft({});
      Keyboard.dismiss();
    },
  };
}
