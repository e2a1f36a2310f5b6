import type { routes as source } from '../en/routes';

export const routes: typeof source = {
  title: 'लाइन',
  addRoute: 'लाइन जोडा',
  editRoute: 'लाइन बदला',
  deleteRoute: 'लाइन हटवा',
  deleteMessage: '{{name}} हटवली जाईल. तिचे ग्राहक लाइनशिवाय राहतील.',
  emptyTitle: 'अजून लाइन नाही',
  emptyMessage: 'लाइन म्हणजे तुम्ही ग्राहकांकडे जाता तो क्रम.',
  routeName: 'लाइनचे नाव',
  routeNameExample: 'स्टेशन रोड',
  assignee: 'कोण पोहोचवतो',
  unassigned: 'कोणी ठरलेले नाही',
  assumeDelivered: 'नोंद न करताच दिले असे धरा',
  assumeDeliveredHint:
    'ज्यांचा खाडा लिहिला नाही, त्यांना मध्यरात्री दिले असे धरले जाईल. पेपरच्या लाइनसाठी सोयीचे.',
  stopCount_one: '{{count}} घर',
  stopCount_other: '{{count}} घरे',
  stopOrder: 'घरांचा क्रम',
  stopOrderHint: 'क्रम बदलण्यासाठी डावीकडे धरून सरकवा.',
  noStops: 'ग्राहक जोडताना ही लाइन निवडा, ते इथे दिसतील.',
  dragStop: '{{name}} सरकवा',
  stopActions: '{{name}}: पर्याय',
  moveAfter: 'यांच्यानंतर ठेवा…',
  startOfRoute: 'लाइनच्या सुरुवातीला',
  addCustomerAfter: 'या घरानंतर ग्राहक जोडा',
};
