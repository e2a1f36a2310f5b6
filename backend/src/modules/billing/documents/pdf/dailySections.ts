import { listDates } from '../../../../domain/dates.ts';
import type { InvoiceLine } from '../../../../domain/invoiceSnapshot.ts';
import { formatNumber } from '../../../../domain/quantities.ts';
import type { InvoiceDetail } from '../../invoices/schemas.ts';
import { formatLocalDate } from './dateFormats.ts';
import { createStack } from './elements.ts';
import { LABELS } from './labels.ts';
import type { Section } from './pagination.ts';
import { createTable, type TableColumn } from './table.ts';
import { createFigure, createText } from './text.ts';
import { COLORS, TEXT_STYLES } from './theme.ts';

/** A month takes two tables, so that the figures stay large enough to read on a phone. */
const DAYS_PER_TABLE = 16;
const DAY_COLUMN_WIDTH = 22;
const PRODUCT_COLUMN_WIDTH = 131;
const COLUMN_GAP = 2;

const PRODUCT_STYLE = { ...TEXT_STYLES.caption, color: COLORS.text };
const QUANTITY_STYLE = { ...TEXT_STYLES.label, color: COLORS.primaryDark };

/** The quantity of each product on each day of the period, in packs. */
export function buildDailySections(invoice: InvoiceDetail): Section[] {
  const { language } = invoice;
  const labels = LABELS[language];
  // A product has one line per price.
  const products = [...new Map(invoice.lines.map((line) => [line.productId, line])).values()];
  const quantities = new Map(
    invoice.dailyQuantities.map(({ productId, date, qty }) => [`${productId} ${date}`, qty]),
  );

  const productColumn: TableColumn<InvoiceLine> = {
    header: createText(labels.dailyQuantities, TEXT_STYLES.label),
    width: PRODUCT_COLUMN_WIDTH,
    createCell: ({ name, packSize, unit }) =>
      createText(`${name} (${formatNumber(packSize)} ${labels.units[unit]})`, PRODUCT_STYLE),
  };

  function createDayColumn(date: string): TableColumn<InvoiceLine> {
    return {
      header: createStack([
        createFigure(formatLocalDate(date, language, 'day'), TEXT_STYLES.label, 'center'),
        createFigure(formatLocalDate(date, language, 'weekday'), TEXT_STYLES.small, 'center'),
      ]),
      width: DAY_COLUMN_WIDTH,
      createCell({ productId }) {
        const quantity = quantities.get(`${productId} ${date}`);
        return quantity
          ? createFigure(formatNumber(quantity), QUANTITY_STYLE, 'center')
          : createFigure('–', TEXT_STYLES.caption, 'center');
      },
    };
  }

  const dayColumns = listDates(invoice.periodStartDate, invoice.periodEndDate).map(createDayColumn);
  return [dayColumns.slice(0, DAYS_PER_TABLE), dayColumns.slice(DAYS_PER_TABLE)]
    .filter((columns) => columns.length > 0)
    .map((columns) => createTable([productColumn, ...columns], products, COLUMN_GAP));
}
