import type { team as source } from '../en/team';

export const team: typeof source = {
  title: 'टीम',
  introduction: 'अपने डिलीवरी वालों को जोड़ें। उन्हें सिर्फ़ अपनी लाइन दिखेगी, भाव नहीं।',
  inviteMember: 'सदस्य जोड़ें',
  invite: 'जोड़ें',
  invited: 'अभी जुड़े नहीं',
  phoneHint: 'उनसे इसी नंबर से फेरी में साइन इन करने को कहें।',
  role: 'भूमिका',
  roleHint: 'मैनेजर को सभी लाइनें, भाव और बाकी दिखते हैं।',
  routesHint: 'बदली वाले के लिए वही लाइन दूसरे सदस्य को भी दें।',
  lastSynced: 'पिछला सिंक: {{date}}, {{time}}',
  removeMember: 'टीम से हटाएँ',
  removeMessage:
    '{{name}} को अब कुछ नहीं दिखेगा। उनके फ़ोन में बची डिलीवरी और नकद 7 दिन तक जाँच के लिए आपके पास आएँगे।',
  removed: 'टीम से हटा दिया',
  permissionsTitle: 'वे क्या कर सकते हैं',
  permissions: {
    mark_deliveries: 'डिलीवरी और बर्तन दर्ज करना',
    collect_cash: 'नकद लेना',
    view_all_routes: 'सभी लाइनें देखना',
    manage_customers: 'ग्राहक जोड़ना और बदलना',
    manage_subscriptions: 'बंधी बदलना और छुट्टी लगाना',
    manage_stock: 'स्टॉक दर्ज करना',
    manage_payments: 'जमा दर्ज करना और सुधारना',
    view_billing: 'भाव, बिल और बाकी देखना',
    manage_catalogue: 'सामान और भाव बदलना',
    manage_routes: 'लाइनें बदलना',
    manage_billing: 'बिल बनाना और रद्द करना',
  },
};
