import type { customerEditor as source } from '../en/customerEditor';

export const customerEditor: typeof source = {
  flat: 'फ्लॅट',
  building: 'इमारत आणि विंग',
  instruction: 'डिलिव्हरीची सूचना',
  instructionHint: 'ही कर्मचाऱ्यांना लाइनवर दिसते, जसे “बेल वाजवू नका”.',
  pickContact: 'फोनमधल्या कॉन्टॅक्टमधून निवडा',
  contactsDenied: 'फेरीला कॉन्टॅक्ट वाचण्याची परवानगी नाही. सेटिंगमध्ये परवानगी द्या, किंवा नाव आणि नंबर लिहा.',
  openSettings: 'सेटिंग उघडा',
  choosePhone: 'कोणता नंबर?',
  duplicateTitle: 'आधीच ग्राहक आहेत का?',
  duplicateMessage: 'तुमच्याकडे आधीच आहेत: {{customer}}.',
  addDuplicate: 'वेगळा ग्राहक म्हणून जोडा',
};
