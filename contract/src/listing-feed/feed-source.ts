import { object, type InferType } from 'yup';
import { reply } from '../core/reply';

export const feedSource = object({ credit: reply.text, notice: reply.text, isClaimed: reply.flag });
export type FeedSource = InferType<typeof feedSource>;
