import type { Href } from 'expo-router';

/** The address of one of the app's screens. `npm run check:routes` writes the list of them. */
export type Route = Extract<Href, string>;
