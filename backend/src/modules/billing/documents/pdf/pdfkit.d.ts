import type { Font, FontCollection } from 'fontkit';

// PDFKit accepts an opened fontkit font, which @types/pdfkit does not declare.
declare global {
  namespace PDFKit.Mixins {
    interface PDFFont {
      registerFont(name: string, font: Font | FontCollection): this;
    }
  }
}
