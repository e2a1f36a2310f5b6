import type { stock as source } from '../en/stock';

export const stock: typeof source = {
  title: 'स्टॉक',
  productCount: 'माल',
  low: 'कमी स्टॉक',
  negative: 'शून्याखाली',
  sufficient: 'स्टॉक आहे',
  orderSoon: 'लवकर मागवा',
  noAlert: 'कमी स्टॉकची सूचना बंद',
  alertAt: '{{quantity}} उरल्यावर सूचना',
  inward: 'माल आला',
  adjust: 'कमी-जास्त',
  wastage: 'खराब किंवा कमी',
  surplus: 'जास्त निघाला',
  history: 'स्टॉकच्या नोंदी',
  productHistory: '{{name}}: नोंदी',
  emptyTitle: 'मोजण्यासाठी स्टॉक नाही',
  emptyMessage: 'ज्या मालाचा स्टॉक तुम्ही मोजता, तो इथे दिसेल.',
  emptyHistoryTitle: 'अजून नोंद नाही',
  emptyHistoryMessage: 'माल आला की त्याची नोंद करा.',
  offlineHistory: 'हे या फोनवरचे मागचे 7 दिवस आहेत. जुन्या नोंदींसाठी इंटरनेट लागते.',
  movementTypes: {
    inward: 'आला',
    delivered: 'वाटप',
    adjust: 'दुरुस्ती',
  },
};
