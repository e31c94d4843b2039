import { mapApi } from '@open-house/contract/map/endpoints';
import { anyone } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import { findPins } from './find-pins';

export const map = defineFeature(mapApi, {
  access: { anyone },
  handlers: {
    pins: (context) => findPins(context, context.input),
    styles: ({ operator: { map: styles } }) => ({
      light: styles?.styleUrl ?? null,
      dark: styles?.darkStyleUrl ?? styles?.styleUrl ?? null,
    }),
  },
});
