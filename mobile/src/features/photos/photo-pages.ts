import { useState } from 'react';

export interface PagerProps {
  photoIds: string[];
  current: number;
  onTurn: (index: number) => void;
}

export function usePager(photoIds: string[], start = 0): PagerProps {
  const [turnedTo, onTurn] = useState(start);
  // The agent may remove a photo while it is in view.
  return { photoIds, current: Math.min(turnedTo, photoIds.length - 1), onTurn };
}

export const photoLabel = (index: number, photoIds: string[]): string =>
  `Photo ${index + 1} of ${photoIds.length}`;
