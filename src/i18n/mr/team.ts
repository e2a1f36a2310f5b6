import type { team as source } from '../en/team';

export const team: typeof source = {
  title: 'टीम',
  introduction: 'तुमच्यासाठी डिलिव्हरी करणाऱ्यांना जोडा. त्यांना फक्त स्वतःची लाइन दिसेल, दर दिसणार नाहीत.',
  inviteMember: 'सदस्य जोडा',
  invite: 'जोडा',
  invited: 'अजून सामील नाही',
  phoneHint: 'त्यांना याच नंबरने फेरीमध्ये साइन इन करायला सांगा.',
  role: 'भूमिका',
  roleHint: 'मॅनेजरला सर्व लाइन, दर आणि बाकी दिसते.',
  routesHint: 'बदली माणसासाठी तीच लाइन दुसऱ्या सदस्यालाही द्या.',
  lastSynced: 'शेवटचा सिंक: {{date}}, {{time}}',
  removeMember: 'टीममधून काढा',
  removeMessage:
    '{{name}} यांना आता काहीही दिसणार नाही. त्यांच्या फोनवर राहिलेल्या डिलिव्हरी आणि रोख 7 दिवस तुमच्याकडे तपासायला येतील.',
  removed: 'टीममधून काढले',
  permissionsTitle: 'ते काय करू शकतात',
  permissions: {
    mark_deliveries: 'डिलिव्हरी आणि भांडी नोंदवणे',
    collect_cash: 'रोख घेणे',
    view_all_routes: 'सर्व लाइन पाहणे',
    manage_customers: 'ग्राहक जोडणे आणि बदलणे',
    manage_subscriptions: 'रतीब बदलणे आणि सुट्टी लावणे',
    manage_stock: 'स्टॉक नोंदवणे',
    manage_payments: 'जमा नोंदवणे आणि दुरुस्त करणे',
    view_billing: 'दर, बिले आणि बाकी पाहणे',
    manage_catalogue: 'माल आणि दर बदलणे',
    manage_routes: 'लाइन बदलणे',
    manage_billing: 'बिले बनवणे आणि रद्द करणे',
  },
};
