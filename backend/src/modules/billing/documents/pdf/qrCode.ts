import QRCode from 'qrcode';
import type { Element } from './elements.ts';
import { COLORS } from './theme.ts';

/** Drawn as one vector path, so it is sharp at any zoom. The caller leaves the quiet zone. */
export function createQrCode(text: string): Element {
  return (pdf, width) => ({
    height: width,
    draw(x, y) {
      const { size, data } = QRCode.create(text).modules;
      pdf
        .save()
        .translate(x, y)
        .scale(width / size);
      for (let row = 0; row < size; row++) {
        const rowBits = data.subarray(row * size, (row + 1) * size).join('');
        for (const darkRun of rowBits.matchAll(/1+/g))
          pdf.rect(darkRun.index, row, darkRun[0].length, 1);
      }
      pdf.fill(COLORS.black).restore();
    },
  });
}
