import { createDivider, createPanel, createRow, createStack, type Element } from './elements.ts';
import type { Section } from './pagination.ts';
import { createFigure } from './text.ts';
import { COLORS, TEXT_STYLES, type TextStyle } from './theme.ts';

export interface TableColumn<Item> {
  header: Element;
  width?: number;
  createCell: (item: Item) => Element;
}

const ROW_PADDING = { paddingX: 8, paddingY: 3 };

export function createFigureColumn<Item>(
  title: string,
  width: number,
  formatFigure: (item: Item) => string,
  style: TextStyle = TEXT_STYLES.body,
): TableColumn<Item> {
  return {
    header: createFigure(title, TEXT_STYLES.label),
    width,
    createCell: (item) => createFigure(formatFigure(item), style),
  };
}

export function createTable<Item>(
  columns: readonly TableColumn<Item>[],
  items: readonly Item[],
  columnGap = 8,
): Section {
  function createCells(getElement: (column: TableColumn<Item>) => Element): Element {
    const cells = columns.map((column) => ({ element: getElement(column), width: column.width }));
    return createRow(cells, { gap: columnGap, isCentered: true });
  }

  return {
    header: createPanel(
      createCells((column) => column.header),
      { ...ROW_PADDING, radius: 4, fillColor: COLORS.fill },
    ),
    rows: items.map((item) => {
      const cells = createCells((column) => column.createCell(item));
      return createStack([createPanel(cells, ROW_PADDING), createDivider()]);
    }),
  };
}
