export const dataImport = {
  title: 'Import from Excel',
  limits: 'Excel or CSV, up to {{megabytes}} MB and {{rows}} rows',
  kind: 'What to import',
  kinds: {
    customers: 'Customers',
    products: 'Price list',
  },
  template: 'Get the template',
  templateHint: 'Or use your own list as it is',
  templateNames: {
    customers: 'Customers template',
    products: 'Price list template',
  },
  tipsTitle: 'How the file is read',
  tips: {
    customers: [
      'Only the name is required. Add your products first.',
      'One row for each subscription. Repeat the name, phone and address.',
      'Left blank, a subscription is daily, in the morning, from today.',
      'Dates are day first: 25/11/2026. An advance is a negative due.',
    ],
    products: [
      'A new product needs a name, a unit and a price.',
      'For a product you already have, only the list price changes, from today.',
      'Write a different price on some days as “5; Sat 6; Sun 7”.',
    ],
  },
  chooseFile: 'Choose file',
  changeFile: 'Change file',
  chooseAnotherFile: 'Choose another file',
  previewTitle: 'Check before saving',
  sheet: 'Sheet',
  sheetHint: 'This file has {{sheetCount}} sheets. Import them one at a time.',
  newCustomers: 'New customers',
  subscriptions: 'Subscriptions',
  openingDues: 'Opening dues',
  deposits: 'Deposits',
  newRoutes: 'New routes',
  newProducts: 'New products',
  firstCustomers: 'The first few customers',
  startsOn: 'from {{date}}',
  priceChanges: 'Price changes',
  unchanged: 'Same price',
  pricesFromToday: 'Prices from today',
  newProduct: 'new',
  previousPrice: 'was {{amount}}',
  nothingNew: 'This file has nothing new to add.',
  columns: 'Columns',
  columnsHint: 'Tap a column to change what it means.',
  notImported: 'Not imported',
  ignoredColumns_one: 'This column is not imported. You can change that under Columns.',
  ignoredColumns_other: 'These columns are not imported. You can change that under Columns.',
  confirm: {
    customers_one: 'Add {{count}} customer',
    customers_other: 'Add {{count}} customers',
    products_one: 'Save {{count}} price',
    products_other: 'Save {{count}} prices',
  },
  imported: {
    customers_one: '{{count}} customer added',
    customers_other: '{{count}} customers added',
    products_one: '{{count}} price saved',
    products_other: '{{count}} prices saved',
  },
  errorCount_one: '{{count}} problem to fix',
  errorCount_other: '{{count}} problems to fix',
  errorsHint:
    'Nothing is saved yet. Fix the file and choose it again, or change the columns below.',
  showMore: 'Show {{errorCount}} more',
  row: 'Row {{row}}',
  cell: 'Row {{row}}, column {{column}}',
  rows_one: 'Row {{rows}}',
  rows_other: 'Rows {{rows}}',
  andMore: '{{text}} and {{moreCount}} more',
  fileRefused: 'This file cannot be used',
  fileTooLarge: 'The file is larger than {{megabytes}} MB. Split it into smaller files.',
  tooManyRows:
    'The file goes past {{rows}} rows. Split it, or delete anything far below your list.',
  unreadable: {
    NOT_UTF8:
      'The file is not an Excel workbook or UTF-8 text, so its letters cannot be read. In Excel, use Save As and choose “Excel Workbook (.xlsx)” or “CSV UTF-8”.',
    UNBALANCED_QUOTE:
      'Row {{row}} has a quotation mark (") without its pair. Remove it, or save the file as .xlsx.',
    LEGACY_OR_ENCRYPTED_WORKBOOK:
      'The file has a password, or is damaged. Save it as .xlsx without a password.',
    WORKBOOK_CORRUPT:
      'The file is damaged or is not an Excel workbook. Open it and save it again as .xlsx.',
    WORKBOOK_TOO_LARGE: 'The workbook holds too much. Copy only your list into a new file.',
    TOO_MANY_COLUMNS:
      'The file goes past {{maxColumnCount}} columns. Delete the columns that you do not need.',
    NO_ROWS: 'The file has no rows under its column titles.',
  },
  errors: {
    COLUMN_MISSING: 'No column is matched to “{{field}}”. Choose it under Columns.',
    COLUMN_DUPLICATED: 'Two columns look like “{{field}}”. Choose the right one under Columns.',
    CELL_WITHOUT_COLUMN:
      'This is past the last column title. A comma in an address or amount may have shifted the row.',
    FORMULA_ERROR: 'This formula has no result. Type the value instead.',
    TEXT_UNREADABLE:
      'These letters were lost when the file was saved. Save the original as .xlsx or “CSV UTF-8”.',
    PHONE_TRUNCATED: 'Excel shortened this number. Type it again and save the file as .xlsx.',
    DATE_NOT_DAY_FIRST: 'Write a real date with the day first, such as 25/11/2026.',
    PERCENT_AMBIGUOUS:
      'Write the rate as a plain number, such as 5, in a cell that is not formatted as a percentage.',
    QUANTITY_MISSING: 'Give a quantity, or write “On call” as the pattern.',
    PATTERN_INVALID: 'Write Daily, Alternate days, On call, days such as “Mon, Thu”, or dates.',
    SHIFT_INVALID: 'Write Morning or Evening. For both, use two rows.',
    UNIT_INVALID: 'Write L, ml, kg, g, piece or pack.',
    UNIT_MISMATCH: 'The product is not sold in this unit. Write only the number of packs.',
    CONTAINER_TYPE_INVALID: 'Write Bottle, Can or Crate, or leave it blank.',
    CONTAINER_TYPE_AMBIGUOUS: 'Are these bottles, cans or crates? Choose which under Columns.',
    LANGUAGE_INVALID: 'Write English, Hindi or Marathi.',
    BOOLEAN_INVALID: 'Write Yes or No.',
    PAUSES_INVALID: 'Write a pause as 10/11/2026 - 12/11/2026.',
    QUANTITY_CHANGES_INVALID: 'Write a change as 15/11/2026: 2, with one change for each date.',
    PRODUCT_UNKNOWN:
      'This is not in your catalogue. Check the spelling, add the product first, or give its unit and list price in the file.',
    PRODUCT_AMBIGUOUS:
      'You have more than one product with this name. Add the pack size, such as “500 ml”, after the name.',
    PRODUCT_INACTIVE: 'This product is inactive. Activate it in the catalogue, or use another.',
    NEW_PRODUCT_FORBIDDEN:
      'This is not in the catalogue. Check the spelling, or ask the owner to add it.',
    NEW_ROUTE_FORBIDDEN: 'There is no such route. Check the spelling, or ask the owner to add it.',
    ROUTE_AMBIGUOUS: 'Two of your routes have this name. Rename one of them first.',
    CUSTOMER_AMBIGUOUS:
      'Is this the customer in row {{otherRow}}? If so, repeat the phone and address. If not, give each their own address.',
    CUSTOMER_MAY_EXIST:
      'You already have a customer with this name. If it is the same person, delete the row. If not, add something to the name.',
    CUSTOMER_INACTIVE:
      'An inactive customer cannot have a subscription. Clear the product and quantity.',
    VALUE_CONFLICT: 'Row {{otherRow}} gives a different value. Write it on one row only.',
    ROW_DUPLICATED: 'This repeats row {{otherRow}}. Delete one, or add up their quantities.',
  },
  warnings: {
    HEADER_UNRECOGNIZED:
      'Taken as the column titles, and not imported. If it is not, add a row of titles above it.',
    TITLE_ROW_SKIPPED: 'Skipped as a heading.',
    TOTAL_ROW_SKIPPED: 'Skipped as a total.',
    CUSTOMER_EXISTS: 'Already in Pheri. Their subscriptions and dues stay as they are.',
    NAME_ONLY: 'Only a name is given. Check that this is a customer, not a heading or a note.',
    OPENING_VALUE_REPEATED:
      'The customer’s due, deposit or containers are repeated from an earlier row, and counted once.',
    STARTS_IN_PAST:
      'The start date has passed. This month’s earlier days can be marked and billed, so leave them out of the opening due.',
  },
};
