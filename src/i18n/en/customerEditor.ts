export const customerEditor = {
  flat: 'Flat',
  building: 'Building and wing',
  instruction: 'Delivery instruction',
  instructionHint: 'Staff see this on the round, such as “Do not ring the bell”.',
  pickContact: 'Pick from contacts',
  contactsDenied:
    'Pheri is not allowed to read contacts. Allow it in settings, or type the name and number.',
  openSettings: 'Open settings',
  choosePhone: 'Which number?',
  duplicateTitle: 'Already a customer?',
  duplicateMessage: 'You already have {{customer}}.',
  addDuplicate: 'Add as another customer',
};
