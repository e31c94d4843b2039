import { Image } from 'expo-image';
import { LONGEST_EDGE, QUALITY } from './photo-size';
import { fileOnPhone, type PickedFile } from './picked-file';

export async function shrinkPhoto({ name, uri, file }: PickedFile): Promise<Blob> {
  const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
  // What is transparent would turn black in a JPEG.
  const format = /jpeg|hei[cf]/.test(file.type) ? SaveFormat.JPEG : SaveFormat.WEBP;
  // This scales as it decodes. The manipulator would first hold every pixel: 800 MB of 200 megapixels.
  const scaled = await Image.loadAsync(uri, { maxWidth: LONGEST_EDGE, maxHeight: LONGEST_EDGE });
  const editor = ImageManipulator.manipulate(scaled);
  const rendered = await editor.renderAsync();
  const saved = await rendered.saveAsync({ format, compress: QUALITY });
  for (const bitmap of [scaled, editor, rendered]) bitmap.release();
  return fileOnPhone({ uri: saved.uri, name, type: `image/${format}` });
}
