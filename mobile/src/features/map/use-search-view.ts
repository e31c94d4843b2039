import { mapApi } from '@open-house/contract/map/endpoints';
import {
  boundsAround,
  readBounds,
  readPoints,
  scaleBounds,
  withinWorld,
  writeCoordinates,
  type Bounds,
} from '@open-house/contract/map/geometry';
import type { SearchFilters } from '@open-house/contract/search/filters';
import { useRef, useState } from 'react';
import { useRead } from '@/api/queries';

const EAST_COAST: Bounds = [-88, 24, -66, 48];
const A_FEW_STREETS = 0.01;
const VIEWS_REMEMBERED = 5;

const withMargin = (corners: string, least: number): string =>
  writeCoordinates(scaleBounds(boundsAround(readPoints(corners)), 1.5, least));

interface SearchView {
  frame: Bounds;
  /** What the map shows, once it is drawn. */
  view?: string;
  onMove: (view: Bounds, isByHand: boolean) => void;
  /** Moves the map as a hand would. */
  goTo: (frame: Bounds) => void;
}

/** The map goes to what a new search finds, and the search follows the map when a person moves it. */
export function useSearchView(
  search: SearchFilters,
  onChange: (changes: SearchFilters) => void,
): SearchView {
  const { bounds, area } = search;
  const [frame, setFrame] = useState(EAST_COAST);
  const [views, setViews] = useState<string[]>([]);
  const [framed, setFramed] = useState<string>();
  const isSentByHand = useRef(false);

  const everyPin = useRead(mapApi.pins, bounds || area ? null : search).data?.items;
  const extent = area ?? everyPin?.map((pin) => pin.bounds).join();
  const wanted = bounds ?? (extent && withMargin(extent, area ? 0 : A_FEW_STREETS));
  if (wanted !== framed) {
    setFramed(wanted);
    // Bounds that the map itself gave may come back after it has moved on.
    if (wanted && !views.includes(wanted)) setFrame(readBounds(wanted));
  }

  return {
    frame,
    view: views[0],
    onMove(shown, isByHand) {
      const view = writeCoordinates(withinWorld(shown));
      setViews((earlier) => [view, ...earlier].slice(0, VIEWS_REMEMBERED));
      if ((isByHand || isSentByHand.current) && !area) onChange({ bounds: view });
      isSentByHand.current = false;
    },
    goTo(next) {
      isSentByHand.current = true;
      setFrame(next);
    },
  };
}
