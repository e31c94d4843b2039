import {
  array,
  boolean,
  number,
  object,
  string,
  type ISchema,
  type ObjectSchema,
  type StringSchema,
} from 'yup';
import { text as typedText } from './fields';

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

/** For a list that is short by its nature. */
export const onePage = <T>(items: T[]): Page<T> => ({ items, nextCursor: null });

export function mapPage<Row, Item>(
  { items, nextCursor }: Page<Row>,
  toItem: (row: Row) => Item,
): Page<Item> {
  return { items: items.map((row) => toItem(row)), nextCursor };
}

export const pageInput = object({ cursor: typedText(1000) });

/** The parts of a reply's whitelist. A reply says null rather than leaving a field out. */
export const reply = {
  text: string().defined(),
  textOrNull: string().nullable().defined(),
  number: number().defined(),
  numberOrNull: number().nullable().defined(),
  flag: boolean().defined(),
  flagOrNull: boolean().nullable().defined(),
  oneOf: <const T extends string>(values: readonly T[]): StringSchema<T> =>
    string<T>().oneOf(values).defined(),
  list: <T>(item: ISchema<T>): ISchema<T[]> => array(item).defined(),
  page: <T>(item: ISchema<T>): ObjectSchema<Page<T>> =>
    object({ items: reply.list(item), nextCursor: reply.textOrNull }) as ObjectSchema<Page<T>>,
};
