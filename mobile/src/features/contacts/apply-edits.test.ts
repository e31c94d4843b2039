import { expect, test } from 'vitest';
import { applyEdits } from './apply-edits';

const NO_OTHERS = { otherPhones: [], otherEmails: [] };
const LOADED = {
  ...NO_OTHERS,
  name: 'Lea',
  phone: '+16175550141',
  email: null,
  tags: ['Visitor'],
  notes: 'Came twice',
};
const EDITED = {
  ...NO_OTHERS,
  name: 'Lea Roy',
  phone: null,
  email: null,
  tags: ['VIP'],
  notes: 'Wants a yard',
};

test('edits and removals stand as they were made', () => {
  expect(applyEdits(LOADED, EDITED, LOADED)).toEqual(EDITED);
});

test('what a lead added while the form was open is kept beside them', () => {
  const latest = {
    ...LOADED,
    email: 'lea@example.test',
    otherPhones: ['+16175550142'],
    tags: ['Visitor', 'eCard lead'],
    notes: 'Came twice\nWrote: Call me',
  };
  expect(applyEdits(LOADED, EDITED, latest)).toEqual({
    ...EDITED,
    email: 'lea@example.test',
    otherPhones: ['+16175550142'],
    tags: ['VIP', 'eCard lead'],
    notes: 'Wants a yard\nWrote: Call me',
  });
});
