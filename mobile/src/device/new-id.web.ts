const hex = (length: number): string =>
  Array.from(crypto.getRandomValues(new Uint8Array(length)), (byte) =>
    (byte % 16).toString(16),
  ).join('');

/** A version 4 UUID. A browser offers its own randomUUID over HTTPS only. */
export const newId = (): string => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`;
