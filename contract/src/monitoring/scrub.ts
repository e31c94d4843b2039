export const MAX_MESSAGE_LENGTH = 300;
export const MAX_FRAMES = 12;

const QUOTED = /(\w+ )?(["`“].*["`”]|\B'.*'\B)/g;
const NAMED_PROPERTY = /^(reading|setting|property) '[a-z_$]+'$/i;
/** Any word that could be an email, an address, a number, a code or an id. */
const VALUE = /\S*([@/\d]|\b[A-Z]{5,}\b|[^\x20-\x7e])\S*/g;

/** A script's file name with a line and a column. The rest of its address could hold an id. */
const FRAME = /[\w[\]+-]{1,100}\.(?:js|jsbundle|(?:android\.)?bundle):\d{1,9}:\d{1,9}/g;

/** An error's first line, without whatever it quotes of a person's data. */
export function scrubMessage(message: string): string {
  const [firstLine = ''] = message.slice(0, MAX_MESSAGE_LENGTH).split(/[\r\n]/);
  return firstLine
    .replace(QUOTED, (quote, lead: string = '') =>
      NAMED_PROPERTY.test(quote) ? quote : `${lead}…`,
    )
    .replace(/(["`“]|\B'(?![\w$]+')).*/, '…')
    .replace(VALUE, '…');
}

/** The places in our scripts that a stack trace passes through, and nothing else of it. */
export function framesOf(stack: string): string[] {
  return (stack.match(FRAME) ?? []).slice(0, MAX_FRAMES);
}
