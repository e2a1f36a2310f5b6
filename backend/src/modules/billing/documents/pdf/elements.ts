import { sumBy } from '../../../../domain/collections.ts';
import { COLORS } from './theme.ts';

export interface Box {
  height: number;
  draw: (x: number, y: number) => void;
}

/** Measures itself at `width` without drawing, so that page breaks are known in advance. */
export type Element = (pdf: PDFKit.PDFDocument, width: number) => Box;

export interface Cell {
  element: Element;
  /** Cells without a width share what the others leave. */
  width?: number;
}

interface PanelStyle {
  paddingX: number;
  paddingY: number;
  radius?: number;
  fillColor?: string;
  borderColor?: string;
}

const BORDER_WIDTH = 0.5;

/** Null elements are left out, with their gap. */
export function createStack(elements: readonly (Element | null)[], gap = 0): Element {
  return (pdf, width) => {
    const boxes = elements.flatMap((element) => element?.(pdf, width) ?? []);
    return {
      height: Math.max(0, sumBy(boxes, (box) => box.height + gap) - gap),
      draw(x, y) {
        let top = y;
        for (const box of boxes) {
          box.draw(x, top);
          top += box.height + gap;
        }
      },
    };
  };
}

export function createRow(cells: readonly Cell[], { gap = 0, isCentered = false } = {}): Element {
  return (pdf, rowWidth) => {
    const freeWidth = rowWidth + gap - sumBy(cells, (cell) => (cell.width ?? 0) + gap);
    const sharedWidth = freeWidth / cells.filter((cell) => cell.width === undefined).length;
    const boxes = cells.map(({ element, width = sharedWidth }) => ({
      ...element(pdf, width),
      width,
    }));
    const height = Math.max(...boxes.map((box) => box.height));
    return {
      height,
      draw(x, y) {
        let left = x;
        for (const box of boxes) {
          box.draw(left, isCentered ? y + (height - box.height) / 2 : y);
          left += box.width + gap;
        }
      },
    };
  };
}

export function createPanel(content: Element, style: PanelStyle): Element {
  const { paddingX, paddingY, radius = 8, fillColor, borderColor } = style;
  return (pdf, width) => {
    const box = content(pdf, width - 2 * paddingX);
    const height = box.height + 2 * paddingY;
    return {
      height,
      draw(x, y) {
        if (fillColor) pdf.roundedRect(x, y, width, height, radius).fill(fillColor);
        if (borderColor)
          pdf.lineWidth(BORDER_WIDTH).roundedRect(x, y, width, height, radius).stroke(borderColor);
        box.draw(x + paddingX, y + paddingY);
      },
    };
  };
}

export function createDivider(color = COLORS.border, height = BORDER_WIDTH): Element {
  return (pdf, width) => ({ height, draw: (x, y) => pdf.rect(x, y, width, height).fill(color) });
}

export function createSpacer(height: number): Element {
  return () => ({ height, draw: () => undefined });
}
