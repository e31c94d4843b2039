import { LONGEST_EDGE, QUALITY } from './photo-size';
import type { PickedFile } from './picked-file';

/** expo-image-manipulator resamples in script on the web, which would hold up the page. */
export async function shrinkPhoto({ file }: PickedFile): Promise<Blob> {
  const whole = await createImageBitmap(file);
  try {
    const scale = LONGEST_EDGE / Math.max(whole.width, whole.height);
    if (scale >= 1) return file;
    const [width, height] = [Math.ceil(whole.width * scale), Math.ceil(whole.height * scale)];
    const drawing = new OffscreenCanvas(width, height).getContext('2d');
    if (!drawing) return file;
    // What is transparent would turn black in a JPEG.
    drawing.fillStyle = 'white';
    drawing.fillRect(0, 0, width, height);
    drawing.imageSmoothingQuality = 'high';
    drawing.drawImage(whole, 0, 0, width, height);
    return await drawing.canvas.convertToBlob({ type: 'image/jpeg', quality: QUALITY });
  } finally {
    whole.close();
  }
}
