import { Parser, type Handler } from 'htmlparser2';

const MAX_DEPTH = 100;
const MAX_ELEMENT_CHARACTERS = 10_000_000;

export interface XmlElement {
  /** Without its namespace prefix, which differs from one program to the next. */
  name: string;
  attributes: Partial<Record<string, string>>;
  text: string;
  children: XmlElement[];
}

export const isTrue = (value?: string): boolean => value === '1' || value === 'true';

/** The elements with these names, each as soon as it ends. The rest of the document is not kept. */
export async function* elementsOf(
  document: AsyncIterable<string>,
  names: string[],
): AsyncGenerator<XmlElement> {
  const open: (XmlElement | null)[] = [];
  const ended: XmlElement[] = [];
  let heldCharacters = 0;

  const handler: Partial<Handler> = {
    onopentag(prefixed, attributes) {
      const name = prefixed.slice(prefixed.indexOf(':') + 1);
      const isKept = open.at(-1) ?? names.includes(name);
      open.push(isKept ? { name, attributes, text: '', children: [] } : null);
    },
    ontext(text) {
      const element = open.at(-1);
      if (element) element.text += text;
    },
    onclosetag() {
      const [element, parent] = [open.pop(), open.at(-1)];
      if (element) (parent?.children ?? ended).push(element);
      if (!parent) heldCharacters = 0;
    },
  };

  const parser = new Parser(handler, { xmlMode: true });
  for await (const part of document) {
    heldCharacters += part.length;
    parser.write(part);
    if (open.length > MAX_DEPTH || heldCharacters > MAX_ELEMENT_CHARACTERS)
      throw new RangeError('An element is too deep or too long.');
    yield* ended.splice(0);
  }
  if (open.length > 0) throw new SyntaxError('The document is cut off.');
}
