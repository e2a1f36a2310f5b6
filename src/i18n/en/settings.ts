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
  roundOffLimit: 'Round off up to',
  roundOffLimitHint: 'A payment this much short can clear the dues. At most ₹100; 0 turns it off.',
  syncIssues: 'Sync',
  syncIssuesHint: 'Entries that have not been sent yet',
  phones: {
    title: 'Signed-in phones',
    othersTitle: 'Your other phones',
    advice:
      'Sign out any phone that is lost or no longer yours. If your SIM was in it, get the SIM blocked too.',
    unnamed: 'Phone',
    current: 'This phone',
    signOutTitle: 'Sign out {{name}}?',
    lastUsed: 'Last used: {{date}}',
    signedIn: 'Since {{date}}',
    none: 'No phone is signed in.',
    signOut: 'Sign that phone out',
    signOutMessage:
      'That phone gets nothing new, and locks when it next connects. Entries that it has not sent stay on it until this number signs in there again.',
    keep: 'Keep them signed in',
  },
  number: {
    title: 'Change my number',
    introduction:
      'You sign in with {{phone}}. Keep both SIMs ready: each may get a code. Your entries stay as they are.',
    newNumber: 'New mobile number',
    submit: 'Change number',
    changed: 'Number changed',
  },
  help: 'Help',
  version: 'Pheri version {{version}}',
  privacyPolicy: 'Privacy policy',
  joinAfterDeleting:
    'A number can be in only one business. If you made {{name}} by mistake, delete it and then join.',
  joinAfterLeaving:
    'A number can be in only one business. To join, ask the owner of {{name}} to remove you first.',
  deleteOwnBusiness: 'Delete my business',
  signOut: 'Sign out',
  signOutMessage: 'You will need a new code to sign in again.',
  issuesWarning: 'Check Sync issues first: an entry that was refused is deleted with your account.',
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
