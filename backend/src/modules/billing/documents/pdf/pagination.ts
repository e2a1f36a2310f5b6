import { sumBy } from '../../../../domain/collections.ts';
import type { Box, Element } from './elements.ts';
import { CONTENT_WIDTH, PAGE } from './theme.ts';

/** A page breaks only between rows. `header` stays with the first row, and repeats after a break. */
export interface Section {
  header?: Element;
  rows: Element[];
}

export interface PositionedBox extends Box {
  y: number;
}

const SECTION_GAP = 10;
const MAX_UNBROKEN_HEIGHT = 160;
const CONTENT_BOTTOM = PAGE.height - PAGE.margin - PAGE.footerHeight;

/** The height that must fit for a section to start on a page: all of a short section. */
function calculateLeadingHeight(header: Box | undefined, rows: readonly Box[]): number {
  const rowsHeight = sumBy(rows, (row) => row.height);
  return (
    (header?.height ?? 0) +
    (rowsHeight <= MAX_UNBROKEN_HEIGHT ? rowsHeight : (rows[0]?.height ?? 0))
  );
}

/** Returns the boxes of each page. */
export function paginateSections(
  pdf: PDFKit.PDFDocument,
  sections: readonly Section[],
): PositionedBox[][] {
  let page: PositionedBox[] = [];
  const pages = [page];
  let y = PAGE.margin;

  function appendBox(box: Box): void {
    page.push({ ...box, y });
    y += box.height;
  }

  for (const section of sections) {
    const header = section.header?.(pdf, CONTENT_WIDTH);
    const rows = section.rows.map((element) => element(pdf, CONTENT_WIDTH));
    for (const [index, row] of rows.entries()) {
      const requiredHeight = index === 0 ? calculateLeadingHeight(header, rows) : row.height;
      const needsNewPage = y + requiredHeight > CONTENT_BOTTOM;
      if (needsNewPage) {
        page = [];
        pages.push(page);
        y = PAGE.margin;
      }
      if (header && (index === 0 || needsNewPage)) appendBox(header);
      appendBox(row);
    }
    y += SECTION_GAP;
  }
  return pages;
}
