import type { dataExport as source } from '../en/dataExport';

export const dataExport: typeof source = {
  title: 'Excel में निकालें',
  subtitle: 'आपके और आपके अकाउंटेंट के लिए',
  period: 'कब का',
  ownDates: 'नीचे की तारीखें',
  byIssueDate: 'GST रिटर्न के लिए बिल की तारीख से बिल चुनें',
  periods: {
    thisMonth: 'यह महीना',
    lastMonth: 'पिछला महीना',
    thisFinancialYear: 'यह वित्त वर्ष',
    lastFinancialYear: 'पिछला वित्त वर्ष',
  },
  kinds: {
    profit: 'मुनाफ़ा',
    suppliers: 'सप्लायर',
    costs: 'खरीद भाव',
    invoices: 'बिल',
    payments: 'जमा',
    ledger: 'खाता',
    deliveries: 'डिलीवरी',
    customers: 'ग्राहक',
  },
  descriptions: {
    profit: 'हर पूरा महीना, मार्जिन के साथ',
    suppliers: 'आया और लौटाया माल, दिए पैसे और बाकी',
    costs: 'हर सामान का खरीद भाव, तारीख के साथ',
    invoices: 'इन तारीखों के पक्के बिल, GST के साथ',
    payments: 'कैसे आए और किसने लिए',
    ledger: 'हर ग्राहक की एंट्री और बाकी',
    deliveries: 'हर दिन की मात्रा और भाव',
    customers: 'आज के सभी ग्राहक, बंधी और बाकी के साथ',
  },
  tooManyRows: 'इतनी पंक्तियाँ Excel में नहीं खुलेंगी। कम दिन चुनें।',
  shareFailed: 'फ़ाइल भेजी नहीं जा सकी। फिर से कोशिश करें।',
};
