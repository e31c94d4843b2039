import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { memberJoined } from '../teams/domain-events';
import { shareOptOuts } from './opt-outs';

export const consents = defineFeature(
  {},
  { access: {}, handlers: {}, subscriptions: [on(memberJoined, shareOptOuts)] },
);
