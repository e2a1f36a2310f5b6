import type { settings as source } from '../en/settings';

export const settings: typeof source = {
  title: 'सेटिंग',
  businessDetails: 'व्यवसायाची माहिती',
  businessDetailsHint: 'पत्ता, UPI ID, GST, बिलाची अक्षरे ({{prefix}})',
  printedOnBills: 'तुमच्या बिलांवर छापली जाते',
  businessName: 'व्यवसायाचे नाव',
  address: 'पत्ता',
  upiId: 'UPI ID',
  upiIdHint: 'ग्राहक बिलावरचा QR कोड स्कॅन करून या ID वर पैसे पाठवतील.',
  invoicePrefix: 'बिल नंबरची पहिली अक्षरे',
  invoicePrefixHint: 'GD लिहिल्यास बिल नंबर GD-2611-0001 असा होईल.',
  billLanguage: 'बिलाची भाषा',
  gstin: 'GST नंबर',
  monthlyCharge: 'महिन्याचा डिलिव्हरी चार्ज',
  monthlyChargeHint: 'प्रत्येक बिलात महिन्यातून एकदा लागेल. एखाद्या ग्राहकासाठी वेगळाही ठेवता येतो.',
  syncIssues: 'सिंक',
  syncIssuesHint: 'अजून न गेलेल्या नोंदी',
  signOut: 'साइन आउट',
  signOutMessage: 'पुन्हा साइन इन करण्यासाठी नवा कोड लागेल.',
  unsyncedWarning_one: '{{count}} नोंद अजून गेलेली नाही. ती हरवू नये म्हणून आधी इंटरनेट सुरू करा.',
  unsyncedWarning_other: '{{count}} नोंदी अजून गेलेल्या नाहीत. त्या हरवू नयेत म्हणून आधी इंटरनेट सुरू करा.',
  deleteBusiness: 'व्यवसाय हटवा',
  deleteBusinessMessage:
    '{{name}} आणि त्यातले सर्व ग्राहक, डिलिव्हरी, बिले व जमा सर्वांसाठी पुसले जातील. हे परत आणता येणार नाही. आधी तुमचा डेटा काढून घ्या.',
  deleteAccount: 'माझे खाते हटवा',
  deleteAccountMessage:
    'तुमचे खाते पुसले जाईल आणि तुम्ही {{name}} मधून बाहेर पडाल. तुम्ही नोंदवलेल्या डिलिव्हरी आणि रोख हिशोबात राहतील.',
};
