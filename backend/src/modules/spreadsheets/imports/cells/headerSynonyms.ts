import type { ImportField, ImportKind } from '../../../../domain/importFields.ts';

// Column titles that vendors use, beyond those of the templates. Each entry is comma-separated.

type Synonyms = Partial<Record<ImportField, string>>;

const PRICE =
  'price, rate, unit price, price per litre, rate per litre, भाव, दर, रेट, कीमत, किंमत, दाम';
const PRODUCT = 'product name, item, item name, paper, उत्पाद, उत्पादन, वस्तु, वस्तू, प्रोडक्ट, आइटम';

const PRODUCT_DETAIL_SYNONYMS: Synonyms = {
  category: 'product category, वर्ग, गट',
  packSize: 'pack, size, packing, पैक, पॅक, साइज़',
  unit: 'uom, यूनिट, युनिट, माप',
  containerType: 'returnable, returnable type',
  quantityStep: 'step',
  hsnCode: 'hsn, hsn/sac',
  gstRate: 'gst, tax rate',
};

export const HEADER_SYNONYMS: Record<ImportKind, Synonyms> = {
  customers: {
    ...PRODUCT_DETAIL_SYNONYMS,
    name: 'customer, customer name, name of customer, full name, party, party name, ग्राहक, ग्राहक का नाम, ग्राहकाचे नाव, ग्राहक नाम, ग्राहक नाव, नांव',
    phone:
      'phone no, phone number, mobile, mobile no, mobile number, mob, mob no, contact, contact no, contact number, फ़ोन, फ़ोन नंबर, फ़ोन नं, मोबाइल नंबर, मोबाइल नं, मोबाईल नंबर, मोबाईल नं, मोबाईल क्रमांक, संपर्क',
    address:
      'address line, address 1, address 2, address line 1, address line 2, flat, flat no, house no, wing, building, society, street, घर नंबर, सोसायटी',
    landmark: 'near, पहचान, निशानी, खूण, लँडमार्क',
    route: 'route name, line, round, beat, रूट, लाईन, मार्ग, फेरी',
    product: PRODUCT,
    quantity: 'qty, daily qty, copies, संख्या, नग',
    pattern:
      'frequency, schedule, days, delivery days, दिन, दिवस, वार, पैटर्न, पॅटर्न, वारंवारता, आवृत्ति',
    shift: 'time, slot, शिफ्ट, पाली, पाळी',
    ownPrice: `${PRICE}, customer price, special price, special rate, own rate, खास भाव, खास दर`,
    startDate:
      'start, from, from date, starting date, since, शुरू, शुरुआत, शुरू तारीख, सुरुवात, सुरू तारीख, सुरुवात तारीख, सुरुवात दिनांक, आरंभ तिथि',
    openingDue:
      'opening dues, opening balance, due, dues, balance, outstanding, pending, previous due, previous balance, old balance, amount due, baki, बाकी, बकाया, पिछला बकाया, पुराना बाकी, उधारी, थकबाकी, जुनी बाकी, येणे',
    deposit: 'security deposit, अनामत, अमानत, जमानत, अनामत रक्कम, ठेव',
    containers: 'containers, empties, बर्तन, भांडी, कंटेनर',
    bottles: 'bottles, बोतल, बाटली',
    cans: 'cans, jars, jars held, जार',
    crates: 'crates',
    endDate: 'end, until, to date',
    notes: 'note, remark, remarks, comment, comments, टिप्पणी, शेरा',
    language: 'language, भाषा',
    gstin: 'gst no, gst number',
    monthlyCharge: 'delivery charge, monthly charge, service charge',
  },
  products: {
    ...PRODUCT_DETAIL_SYNONYMS,
    product: `${PRODUCT}, name, particulars, नाम, नाव`,
    listPrice: `${PRICE}, selling price, mrp`,
  },
};
