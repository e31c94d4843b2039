export interface PickedFile {
  name: string;
  /** For a preview on this device. */
  uri: string;
  /** What to pass as an upload's `file`. */
  file: Blob;
}

/** React Native's FormData streams a file that is described like this. */
export const fileOnPhone = (file: {
  uri: string;
  name: string;
  type: string;
  size?: number;
}): Blob => file as unknown as Blob;
