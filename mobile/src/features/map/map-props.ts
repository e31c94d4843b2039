import type { Bounds, Point } from '@open-house/contract/map/geometry';
import type { ReactElement } from 'react';

export interface MapMarker {
  id: string;
  at: Point;
  view: ReactElement;
  /** On a phone the map, and not the view, may be given the tap. */
  onPress?: () => void;
  /** Lets it be dragged. */
  onDrop?: (at: Point) => void;
}

export interface MapProps {
  /** The map goes there whenever it is given a new one. */
  frame: Bounds;
  markers: MapMarker[];
  /** The corners of an area to shade. */
  area?: string | null;
  onMove?: (view: Bounds, isByHand: boolean) => void;
  /** It sits in a page that scrolls, and leaves the mouse wheel to that. */
  isInPage?: boolean;
  /** It cannot be drawn here, or not now. */
  onFail: () => void;
}

export type MapCanvasProps = MapProps & { styleUrl: string };
