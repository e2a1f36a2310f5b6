export const dataExport = {
  title: 'Export to Excel',
  subtitle: 'For you and your accountant',
  period: 'Period',
  ownDates: 'The dates below',
  byIssueDate: 'Choose bills by bill date, for a GST return',
  periods: {
    thisMonth: 'This month',
    lastMonth: 'Last month',
    thisFinancialYear: 'This financial year',
    lastFinancialYear: 'Last financial year',
  },
  kinds: {
    invoices: 'Bills',
    payments: 'Payments',
    ledger: 'Ledger',
    deliveries: 'Deliveries',
    customers: 'Customers',
  },
  descriptions: {
    invoices: 'Final bills for this period, with GST',
    payments: 'With mode and who collected',
    ledger: 'Each customer’s entries and balance',
    deliveries: 'Each day’s quantity and price',
    customers: 'Everyone as of today, with subscriptions and balances',
  },
  tooManyRows: 'This is more rows than Excel can open. Choose a shorter period.',
  shareFailed: 'The file could not be shared. Try again.',
};
