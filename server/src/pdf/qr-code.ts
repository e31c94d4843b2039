import { light } from '@open-house/contract/core/theme';
import QRCode from 'qrcode';
import type { Box, Pdf } from './pdf';

/** It fills the box, so leave a ninth of its width blank on each side. */
export function drawQrCode({ doc }: Pdf, url: string, { x, y, width }: Box): void {
  const { size, data } = QRCode.create(url).modules;
  doc
    .save()
    .translate(x, y)
    .scale(width / size);
  for (const [index, isDark] of data.entries()) {
    if (isDark) doc.rect(index % size, Math.floor(index / size), 1, 1);
  }
  doc.fill(light.text).restore();
}
