import { refuseField } from '@open-house/contract/core/errors';
import { REQUIRED, shortCode } from '@open-house/contract/core/fields';
import { links } from '@open-house/contract/core/links';
import { MINUTE } from '@open-house/contract/core/time';
import { CHECK_IN_CODE_LENGTH, eventStatusAt } from '@open-house/contract/events/event';
import { statusRefusal, WRONG_CODE } from '@open-house/contract/visits/check-in-rules';
import { object } from 'yup';
import { limitGuesses, type RateLimit } from '../../access/rate-limit';
import { validate } from '../../http/read-request';
import type { PageRoute } from '../../pages/define-pages';
import { Form, TextField } from '../../pages/form';
import { ShortPage } from '../../pages/short-page';
import { findEventByCode } from '../events/access';

/** By address, so it allows for a crowd's typing mistakes. Only a live event's code is a hit. */
const CODE_GUESSES: RateLimit = { name: 'door-code', tries: 40, per: 10 * MINUTE };

const typedCode = object({ code: shortCode(CHECK_IN_CODE_LENGTH).required(REQUIRED) });

/** The way to the door page for a guest whose camera will not scan. */
export const codePage: PageRoute = {
  path: links.doorCode(),

  show: () => (
    <ShortPage title="Sign in at an open house">
      <Form submitLabel="Continue">
        <TextField
          name="code"
          kind="code"
          label="Check-in code"
          hint="It is beside the QR code at the door."
        />
      </Form>
    </ShortPage>
  ),

  async submit(context, form) {
    const { code } = validate(typedCode, form);
    const event = await limitGuesses(context, CODE_GUESSES, context.ip, async () => {
      const found = await findEventByCode(context, code);
      const closed = found && statusRefusal(eventStatusAt(found, context.now));
      return closed ? refuseField('code', closed) : found;
    });
    return event ? links.door(event.id, event.qrToken) : refuseField('code', WRONG_CODE);
  },
};
