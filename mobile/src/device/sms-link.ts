/** Apple's devices and the others spell both the recipients and the body differently. */
export function smsLink(phones: readonly string[], body: string, isApple: boolean): string {
  const to = phones.join(',');
  const text = `body=${encodeURIComponent(body)}`;
  if (!isApple) return `sms:${to}?${text}`;
  return phones.length > 1 ? `sms:/open?addresses=${to}&${text}` : `sms:${to}&${text}`;
}
