import { object, type InferType } from 'yup';
import { SIDES } from '../closings/roles';
import { refusal } from '../core/errors';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';

export const MAX_FILES_PER_SIDE = 100;

export const TOO_MANY_FILES = refusal(
  409,
  'too_many_files',
  `Each side of a closing keeps at most ${MAX_FILES_PER_SIDE} files.`,
);

export const closingFile = object({
  id: reply.text,
  /** Null once its step is gone. */
  milestoneId: reply.textOrNull,
  name: reply.text,
  /** Whose it is. The other side sees it only while it is shared. */
  side: reply.oneOf(valuesOf(SIDES)),
  isShared: reply.flag,
  mayChange: reply.flag,
  attachedAt: reply.text,
});
export type ClosingFile = InferType<typeof closingFile>;
