import { lazy, type ComponentType } from 'react';

export interface ViewfinderProps {
  /** Fires many times a second while a code is in view. */
  onScan: (text: string) => void;
  onBlocked: (reason: 'denied' | 'unavailable') => void;
}

export interface Scanner {
  /** Asks for the camera and fills its parent. Render it inside `Suspense`. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export const scanner: Scanner = { Viewfinder: lazy(() => import('./camera-viewfinder')) };
