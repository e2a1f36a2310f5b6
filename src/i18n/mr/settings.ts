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
  phones: {
    title: 'साइन इन केलेले फोन',
    othersTitle: 'तुमचे इतर फोन',
    advice: 'हरवलेला किंवा आता तुमच्याकडे नसलेला फोन साइन आउट करा. त्यात तुमचे सिम असेल तर सिमही बंद करून घ्या.',
    unnamed: 'फोन',
    current: 'हा फोन',
    signOutTitle: '{{name}} साइन आउट करायचा?',
    lastUsed: 'शेवटचा वापर: {{date}}',
    signedIn: '{{date}} पासून',
    none: 'कोणताही फोन साइन इन नाही.',
    signOut: 'तो फोन साइन आउट करा',
    signOutMessage:
      'त्या फोनला नवीन काहीही मिळणार नाही आणि इंटरनेटला जोडताच त्यातले फेरी बंद होईल. न गेलेल्या नोंदी याच नंबरने पुन्हा साइन इन करेपर्यंत त्यातच राहतील.',
    keep: 'साइन इन राहू द्या',
  },
  number: {
    title: 'माझा नंबर बदला',
    introduction:
      'तुम्ही {{phone}} ने साइन इन करता. दोन्ही सिम जवळ ठेवा: दोन्हींवर कोड येऊ शकतो. तुमच्या नोंदी आहेत तशाच राहतील.',
    newNumber: 'नवा मोबाइल नंबर',
    submit: 'नंबर बदला',
    changed: 'नंबर बदलला',
  },
  help: 'मदत',
  version: 'फेरी आवृत्ती {{version}}',
  privacyPolicy: 'गोपनीयता धोरण',
  joinAfterDeleting:
    'एक नंबर एकाच व्यवसायात राहू शकतो. {{name}} चुकून तयार झाला असेल तर तो हटवा आणि मग सामील व्हा.',
  joinAfterLeaving:
    'एक नंबर एकाच व्यवसायात राहू शकतो. सामील होण्यासाठी आधी {{name}} च्या मालकांना तुम्हाला काढायला सांगा.',
  deleteOwnBusiness: 'माझा व्यवसाय हटवा',
  signOut: 'साइन आउट',
  signOutMessage: 'पुन्हा साइन इन करण्यासाठी नवा कोड लागेल.',
  issuesWarning: 'आधी सिंकच्या अडचणी पाहा: नाकारलेली नोंद तुमच्या खात्यासोबत जाईल.',
  unsyncedWarning_one: '{{count}} नोंद अजून गेलेली नाही. ती हरवू नये म्हणून आधी इंटरनेट सुरू करा.',
  unsyncedWarning_other: '{{count}} नोंदी अजून गेलेल्या नाहीत. त्या हरवू नयेत म्हणून आधी इंटरनेट सुरू करा.',
  deleteBusiness: 'व्यवसाय हटवा',
  deleteBusinessMessage:
    '{{name}} आणि त्यातले सर्व ग्राहक, डिलिव्हरी, बिले व जमा सर्वांसाठी पुसले जातील. हे परत आणता येणार नाही. आधी तुमचा डेटा काढून घ्या.',
  deleteAccount: 'माझे खाते हटवा',
  deleteAccountMessage:
    'तुमचे खाते पुसले जाईल आणि तुम्ही {{name}} मधून बाहेर पडाल. तुम्ही नोंदवलेल्या डिलिव्हरी आणि रोख हिशोबात राहतील.',
};
