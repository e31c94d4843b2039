export const PanicControl = (): null => null;
