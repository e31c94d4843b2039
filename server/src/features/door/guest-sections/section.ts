import type { Feedback } from '@open-house/contract/feedback/feedback';
import type { VNode } from 'preact';
import type { FormValues } from '../../../pages/form';
import type { GuardedEvent } from '../../events/access';
import type { LinkPageContext } from '../../private-links/link-page';
import type { VisitRow } from '../../visits/tables';
import type { Setting } from '../read-setting';
import type { GuestLink } from '../tables';

export interface GuestContext extends LinkPageContext, Setting {
  guestLink: GuestLink;
  event: GuardedEvent;
  /** Absent once it has been folded into an account's own visit. */
  visit: (VisitRow & { feedback: Feedback | null }) | undefined;
  /** The page's own address. */
  path: string;
}

/** One part of a guest's page. */
export interface GuestSection {
  /** Its anchor, and the `name` to give its `Form`. */
  name: string;
  show: (context: GuestContext) => VNode | null | Promise<VNode | null>;
  /** The page then opens at this section, with its name as `done` in the query. */
  submit?: (context: GuestContext, form: FormValues) => Promise<void>;
}
