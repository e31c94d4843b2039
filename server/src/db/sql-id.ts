import type { Expression } from 'kysely';

/** An id for a query: the value itself, or a column or an expression that gives it. */
export type SqlId<Value = unknown> = string | Expression<Value>;
