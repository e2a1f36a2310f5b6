export const settings = {
  title: 'Settings',
  businessDetails: 'Business details',
  businessDetailsHint: 'Address, UPI ID, GST, invoice prefix ({{prefix}})',
  printedOnBills: 'Printed on your bills',
  businessName: 'Business name',
  address: 'Address',
  upiId: 'UPI ID',
  upiIdHint: 'Customers pay to this ID by scanning the QR code on their bill.',
  invoicePrefix: 'Invoice prefix',
  invoicePrefixHint: 'GD gives bill numbers like GD-2611-0001.',
  billLanguage: 'Language of bills',
  gstin: 'GST number',
  monthlyCharge: 'Monthly delivery charge',
  monthlyChargeHint: 'Added once a month to each bill. You can change it for one customer.',
  syncIssues: 'Sync',
  syncIssuesHint: 'Entries that have not been sent yet',
  signOut: 'Sign out',
  signOutMessage: 'You will need a new code to sign in again.',
  unsyncedWarning_one:
    '{{count}} entry has not been sent yet. Connect to the internet first, so that it is not lost.',
  unsyncedWarning_other:
    '{{count}} entries have not been sent yet. Connect to the internet first, so that they are not lost.',
  deleteBusiness: 'Delete the business',
  deleteBusinessMessage:
    '{{name}} and all its customers, deliveries, bills and payments will be deleted for everyone. This cannot be undone. Export your data first.',
  deleteAccount: 'Delete my account',
  deleteAccountMessage:
    'Your account will be deleted and you will leave {{name}}. The deliveries and cash that you recorded stay in its books.',
};
