import type { stock as source } from '../en/stock';

export const stock: typeof source = {
  title: 'स्टॉक',
  productCount: 'सामान',
  low: 'कम स्टॉक',
  negative: 'शून्य से कम',
  sufficient: 'स्टॉक है',
  orderSoon: 'जल्दी मँगाएँ',
  noAlert: 'कम स्टॉक की सूचना बंद',
  alertAt: '{{quantity}} पर सूचना',
  inward: 'माल आया',
  adjust: 'घटाएँ-बढ़ाएँ',
  wastage: 'ख़राब या कम',
  surplus: 'ज़्यादा निकला',
  history: 'स्टॉक का हिसाब',
  productHistory: '{{name}} का हिसाब',
  emptyTitle: 'गिनने के लिए स्टॉक नहीं',
  emptyMessage: 'जिस सामान का स्टॉक आप गिनते हैं, वह यहाँ दिखेगा।',
  emptyHistoryTitle: 'अभी कोई एंट्री नहीं',
  emptyHistoryMessage: 'माल आने पर उसे दर्ज करें।',
  offlineHistory: 'ये इस फ़ोन के पिछले 7 दिन हैं। पुरानी एंट्री के लिए इंटरनेट चाहिए।',
  movementTypes: {
    inward: 'आया',
    delivered: 'पहुँचाया',
    adjust: 'सुधार',
  },
};
