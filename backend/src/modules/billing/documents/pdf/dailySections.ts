import { listDates } from '../../../../domain/dates.ts';
import { buildDayGrid, type ProductDays } from '../../../../domain/invoiceDays.ts';
import { formatNumber } from '../../../../domain/quantities.ts';
import type { InvoiceDetail } from '../../invoices/schemas.ts';
import { formatLocalDate } from './dateFormats.ts';
import { createStack } from './elements.ts';
import { LABELS } from './labels.ts';
import type { Section } from './pagination.ts';
import { formatSignedAmount } from './paymentSection.ts';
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

/** Explains each day that the grid marks with an asterisk. */
function buildCorrectionNotes({ dailyCorrections, language }: InvoiceDetail): Section {
  const notes = dailyCorrections.map(({ date, name, amountPaise }) => {
    const title = LABELS[language].ledgerReasons.delivery_adjustment;
    const day = formatLocalDate(date, language, 'dayAndMonth');
    return `* ${title}, ${day}, ${name}: ${formatSignedAmount(amountPaise)}`;
  });
  return { rows: notes.map((note) => createText(note, TEXT_STYLES.caption)) };
}

/** The quantity of each product on each day of the period, in packs. */
export function buildDailySections(invoice: InvoiceDetail): Section[] {
  const { language } = invoice;
  const labels = LABELS[language];
  const products = buildDayGrid(invoice);

  const productColumn: TableColumn<ProductDays> = {
    header: createText(labels.dailyQuantities, TEXT_STYLES.label),
    width: PRODUCT_COLUMN_WIDTH,
    createCell: ({ name, packSize, unit }) =>
      createText(`${name} (${formatNumber(packSize)} ${labels.units[unit]})`, PRODUCT_STYLE),
  };

  function createDayColumn(date: string): TableColumn<ProductDays> {
    return {
      header: createStack([
        createFigure(formatLocalDate(date, language, 'day'), TEXT_STYLES.label, 'center'),
        createFigure(formatLocalDate(date, language, 'weekday'), TEXT_STYLES.small, 'center'),
      ]),
      width: DAY_COLUMN_WIDTH,
      createCell({ daysByDate }) {
        const day = daysByDate.get(date);
        return day
          ? createFigure(
              `${formatNumber(day.qty)}${day.isCorrected ? '*' : ''}`,
              QUANTITY_STYLE,
              'center',
            )
          : createFigure('–', TEXT_STYLES.caption, 'center');
      },
    };
  }

  const dayColumns = listDates(invoice.periodStartDate, invoice.periodEndDate).map(createDayColumn);
  const tables = [dayColumns.slice(0, DAYS_PER_TABLE), dayColumns.slice(DAYS_PER_TABLE)]
    .filter((columns) => columns.length > 0)
    .map((columns) => createTable([productColumn, ...columns], products, COLUMN_GAP));
  return invoice.dailyCorrections.length > 0 ? [...tables, buildCorrectionNotes(invoice)] : tables;
}
