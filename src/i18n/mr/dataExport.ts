import type { dataExport as source } from '../en/dataExport';

export const dataExport: typeof source = {
  title: 'Excel मध्ये काढा',
  subtitle: 'तुमच्यासाठी आणि अकाउंटंटसाठी',
  period: 'कालावधी',
  ownDates: 'खालील तारखा',
  byIssueDate: 'GST रिटर्नसाठी बिलाच्या तारखेनुसार बिले निवडा',
  periods: {
    thisMonth: 'हा महिना',
    lastMonth: 'मागचा महिना',
    thisFinancialYear: 'हे आर्थिक वर्ष',
    lastFinancialYear: 'मागचे आर्थिक वर्ष',
  },
  kinds: {
    profit: 'नफा',
    suppliers: 'सप्लायर',
    costs: 'खरेदी दर',
    invoices: 'बिले',
    payments: 'जमा',
    ledger: 'खाते',
    deliveries: 'डिलिव्हरी',
    customers: 'ग्राहक',
  },
  descriptions: {
    profit: 'प्रत्येक पूर्ण महिना, मार्जिनसह',
    suppliers: 'आलेला व परत केलेला माल, दिलेले पैसे आणि बाकी',
    costs: 'प्रत्येक मालाचा खरेदी दर, तारखेसह',
    invoices: 'या काळाची पक्की बिले, GST सह',
    payments: 'कसे आले आणि कोणी घेतले',
    ledger: 'प्रत्येक ग्राहकाच्या नोंदी आणि बाकी',
    deliveries: 'प्रत्येक दिवसाचे प्रमाण आणि दर',
    customers: 'आजचे सर्व ग्राहक, रतीब आणि बाकीसह',
  },
  tooManyRows: 'इतक्या ओळी Excel मध्ये उघडणार नाहीत. कमी कालावधी निवडा.',
  shareFailed: 'फाइल पाठवता आली नाही. पुन्हा प्रयत्न करा.',
};
