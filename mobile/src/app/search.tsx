import { lazy } from 'react';

// Importing the screen from a second route would put it into everyone's first download.
export default lazy(() => import('./buyer/index'));
