import type { Language } from '../../../../domain/enums.ts';

const en = {
  payToId: 'Pay to this UPI ID',
  amount: 'Amount',
  note: 'Write in the note',
  galleryLimit: 'A QR from the gallery works only up to ₹2,000.',
};

/** The PDF and the customer's page give the same steps. */
export const UPI_LABELS: Record<Language, typeof en> = {
  en,
  hi: {
    payToId: 'इस UPI ID पर भेजें',
    amount: 'रकम',
    note: 'नोट में लिखें',
    galleryLimit: 'गैलरी से चुना QR सिर्फ़ ₹2,000 तक चलता है।',
  },
  mr: {
    payToId: 'या UPI ID वर पाठवा',
    amount: 'रक्कम',
    note: 'नोटमध्ये लिहा',
    galleryLimit: 'गॅलरीतून निवडलेला QR फक्त ₹2,000 पर्यंत चालतो.',
  },
};
