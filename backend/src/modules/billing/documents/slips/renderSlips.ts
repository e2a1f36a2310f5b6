import { sumBy } from '../../../../domain/collections.ts';
import { buildUpiUri } from '../../../../domain/upi.ts';
import { createDivider, createRow, createStack, type Element } from '../pdf/elements.ts';
import { LABELS } from '../pdf/labels.ts';
import { formatSignedAmount } from '../pdf/paymentSection.ts';
import { createQrCode } from '../pdf/qrCode.ts';
import { addPage, renderDocument } from '../pdf/renderDocument.ts';
import { createFigure, createText, LINE_HEIGHT } from '../pdf/text.ts';
import { COLORS, PAGE, type TextStyle } from '../pdf/theme.ts';
import { SLIP_LABELS, type Slip, type SlipRow } from './slipContent.ts';

const COLUMN_COUNT = 2;
const ROW_COUNT = 3;
const SLIP_WIDTH = PAGE.width / COLUMN_COUNT;
const SLIP_HEIGHT = PAGE.height / ROW_COUNT;
/** More than the 5 mm that a desktop printer leaves blank. */
const PADDING = 16;
const CONTENT_WIDTH = SLIP_WIDTH - 2 * PADDING;
const QR_CODE_WIDTH = 100;
const QR_QUIET_ZONE = 10;

const STYLES = {
  seller: { size: 10, weight: 'bold', color: COLORS.primaryDark, maxLineCount: 1 },
  name: { size: 13, weight: 'bold', color: COLORS.text, maxLineCount: 2 },
  address: { size: 10.5, weight: 'regular', color: COLORS.text, maxLineCount: 1 },
  row: { size: 9, weight: 'regular', color: COLORS.text, maxLineCount: 1 },
  label: { size: 9, weight: 'bold', color: COLORS.text },
  caption: { size: 9, weight: 'regular', color: COLORS.textSecondary, shrinksToFit: true },
  total: { size: 13, weight: 'bold', color: COLORS.text, shrinksToFit: true },
} satisfies Record<string, TextStyle>;

const ITEM_ROW_HEIGHT = STYLES.row.size * LINE_HEIGHT;

function createSlipRow({ label, detail, amountPaise }: SlipRow, style: TextStyle): Element {
  const cells = [
    { element: createText(label, style) },
    ...(detail ? [{ element: createFigure(detail, STYLES.caption), width: 98 }] : []),
    { element: createFigure(formatSignedAmount(amountPaise), style), width: 5 * style.size },
  ];
  return createRow(cells, { gap: 8 });
}

function createHeading({ seller, buyer, title, period }: Slip): Element {
  const sellerCells = [
    { element: createText(seller.name, STYLES.seller) },
    { element: createFigure(seller.phone ?? '', STYLES.caption), width: 60 },
  ];
  const periodCells = [
    { element: createFigure(period, STYLES.label, 'left') },
    { element: createFigure(title, STYLES.label) },
  ];
  return createStack(
    [
      createRow(sellerCells, { isCentered: true }),
      createDivider(COLORS.primary, 1),
      createText(buyer.name, STYLES.name),
      createText(buyer.addressLine, STYLES.address),
      createRow(periodCells),
      createDivider(),
    ],
    1,
  );
}

/** Past `maxRowCount`, the last row sums the remaining items, so the rows still add up. */
function createItems({ itemRows, language }: Slip, maxRowCount: number): Element {
  const remainingRows = itemRows.slice(maxRowCount - 1);
  const remainderRow = {
    label: `${SLIP_LABELS[language].otherItems} (${remainingRows.length})`,
    amountPaise: sumBy(remainingRows, (row) => row.amountPaise),
  };
  const rows =
    itemRows.length > maxRowCount
      ? [...itemRows.slice(0, maxRowCount - 1), remainderRow]
      : itemRows;
  return createStack(rows.map((row) => createSlipRow(row, STYLES.row)));
}

function createTotals(slip: Slip): Element {
  const { summaryRows, totalRow, laterDuePaise, amountToPayPaise } = slip;
  const labels = LABELS[slip.language];
  return createStack([
    ...summaryRows.map((row) => createSlipRow(row, { ...STYLES.row, shrinksToFit: true })),
    createDivider(COLORS.primary, 1),
    createSlipRow(totalRow, STYLES.total),
    laterDuePaise > 0
      ? createSlipRow({ label: labels.laterDue, amountPaise: laterDuePaise }, STYLES.caption)
      : null,
    amountToPayPaise + laterDuePaise === 0 ? createText(labels.nothingDue, STYLES.caption) : null,
  ]);
}

function createFooter(slip: Slip): Element {
  const { seller, customerId, amountToPayPaise: amountPaise, paymentNote: note } = slip;
  const { upiId, name: payeeName } = seller;
  if (!upiId || amountPaise === 0) return createTotals(slip);
  const upiUri = buildUpiUri({ upiId, payeeName, amountPaise, customerId, note });
  const instructions = createStack([
    createText(LABELS[slip.language].scanToPay, STYLES.caption),
    createFigure(upiId, STYLES.label, 'left'),
  ]);
  const cells = [
    { element: createQrCode(upiUri), width: QR_CODE_WIDTH },
    { element: createStack([createTotals(slip), instructions], 6) },
  ];
  return createRow(cells, { gap: QR_QUIET_ZONE, isCentered: true });
}

function drawCutLines(pdf: PDFKit.PDFDocument): void {
  pdf.save().lineWidth(0.5).dash(4, { space: 3 });
  for (let column = 1; column < COLUMN_COUNT; column++)
    pdf.moveTo(column * SLIP_WIDTH, 0).lineTo(column * SLIP_WIDTH, PAGE.height);
  for (let row = 1; row < ROW_COUNT; row++)
    pdf.moveTo(0, row * SLIP_HEIGHT).lineTo(PAGE.width, row * SLIP_HEIGHT);
  pdf.stroke(COLORS.textSecondary).restore();
}

function drawSlip(pdf: PDFKit.PDFDocument, slip: Slip, slipIndex: number): void {
  const indexInPage = slipIndex % (COLUMN_COUNT * ROW_COUNT);
  if (indexInPage === 0) {
    addPage(pdf);
    drawCutLines(pdf);
  }
  const left = (indexInPage % COLUMN_COUNT) * SLIP_WIDTH + PADDING;
  const top = Math.floor(indexInPage / COLUMN_COUNT) * SLIP_HEIGHT + PADDING;
  const heading = createHeading(slip)(pdf, CONTENT_WIDTH);
  const footer = createFooter(slip)(pdf, CONTENT_WIDTH);
  const itemsTop = top + heading.height;
  const footerTop = top + SLIP_HEIGHT - 2 * PADDING - footer.height;
  const maxRowCount = Math.max(
    1,
    Math.round((footerTop - QR_QUIET_ZONE - itemsTop) / ITEM_ROW_HEIGHT),
  );

  heading.draw(left, top);
  createItems(slip, maxRowCount)(pdf, CONTENT_WIDTH).draw(left, itemsTop);
  footer.draw(left, footerTop);
}

/** Six slips to a page, left to right and then top to bottom. */
export function renderSlips(
  title: string,
  slips: AsyncIterable<Slip> | Iterable<Slip>,
): AsyncGenerator<Buffer | string> {
  return renderDocument(title, slips, drawSlip);
}
