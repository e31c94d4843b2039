import { expect, test } from 'vitest';
import { describeNewEvent } from './describe-new-event';

test('an event is called published only when its home is', () => {
  expect(describeNewEvent({ status: 'active' })).toMatch(/^Published/);
  expect(describeNewEvent({ status: 'draft' })).not.toMatch(/published/i);
});
