import type { ImportField, ImportKind } from '../../../../domain/importFields.ts';

// Column titles that vendors use, beyond those of the templates. Each entry is comma-separated.

type Synonyms = Partial<Record<ImportField, string>>;

const PRICE =
  'price, rate, unit price, selling price, selling rate, sale price, sales price, sale rate, retail price, बिक्री भाव, विक्री दर, विक्री किंमत, भाव, दर, रेट, कीमत, किंमत, दाम';
const PRODUCT = 'product name, item, item name, paper, उत्पाद, उत्पादन, वस्तु, वस्तू, प्रोडक्ट, आइटम';

const PRODUCT_DETAIL_SYNONYMS: Synonyms = {
  category: 'product category, वर्ग, गट',
  packSize: 'pack, size, weight, net weight, net quantity, packing, पैक, पॅक, साइज़',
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
      'phone 1, phone 2, mobile 1, mobile 2, alternate phone, landline, whatsapp, whatsapp no, phone no, phone number, mobile, mobile no, mobile number, mob, mob no, contact, contact no, contact number, फ़ोन, फ़ोन नंबर, फ़ोन नं, मोबाइल नंबर, मोबाइल नं, मोबाईल नंबर, मोबाईल नं, मोबाईल क्रमांक, मो, मो नं, संपर्क',
    address:
      'address line, address 1, address 2, address line 1, address line 2, house no, street, घर नंबर, मोहल्ला, राहणार',
    building: 'building name, bldg, society, society name, apartment, सोसायटी, सोसाइटी',
    wing: 'tower',
    flat: 'flat no, flat number, room, room no, फ़्लैट नं, फ़्लैट नंबर, फ्लॅट नं, फ्लॅट नंबर',
    deliveryInstruction: 'delivery instructions, instruction, instructions, सूचना, निर्देश',
    advance: 'adv, advance paid, अग्रिम, पेशगी, आगाऊ, ॲडव्हान्स, अॅडव्हान्स',
    landmark: 'near, पहचान, निशानी, खूण, लँडमार्क',
    route: 'route name, line, round, beat, रूट, लाईन, मार्ग, फेरी',
    product: PRODUCT,
    quantity: 'qty, daily qty, copies, संख्या, नग',
    pattern:
      'frequency, schedule, days, delivery days, कब, कधी, दिन, दिवस, वार, पैटर्न, पॅटर्न, वारंवारता, आवृत्ति',
    shift: 'time, slot, शिफ्ट, पाली, पाळी',
    ownPrice: `${PRICE}, customer price, special price, special rate, own rate, खास भाव, खास दर`,
    startDate:
      'start, from, from date, starting date, since, शुरू, शुरुआत, शुरू तारीख, सुरुवात, सुरू तारीख, सुरुवात तारीख, सुरुवात दिनांक, आरंभ तिथि',
    openingDue:
      'due, dues, balance, bal, outstanding, pending, arrears, baki, baaki, udhari, बाकी, बकाया, उधार, उधारी, थकबाकी, येणे, पिछला हिसाब, पुराना हिसाब, मागील हिशोब, मागचा हिशोब',
    deposit: 'security deposit, अनामत, अमानत, जमानत, अनामत रक्कम, ठेव',
    containers: 'containers, empties, बर्तन, भांडी, कंटेनर',
    bottles: 'bottles, बोतल, बाटली',
    cans: 'cans, jars, jars held, जार',
    crates: 'crates',
    endDate: 'end, until, to date',
    notes: 'note, remark, remarks, comment, comments, टिप्पणी, शेरा',
    language: 'language, भाषा',
    billingCycle: 'bill cycle, billing frequency, payment cycle',
    gstin: 'gst no, gst number',
    monthlyCharge: 'delivery charge, monthly charge, service charge',
  },
  products: {
    ...PRODUCT_DETAIL_SYNONYMS,
    product: `${PRODUCT}, name, particulars, title, नाम, नाव`,
    listPrice: `${PRICE}, discounted price, offer price, market price, mrp`,
  },
};

/** Words that do not change what a title means, as in "Litres per day". */
export const FILLER_WORDS = 'per, a, day, daily, in, rs, inr, प्रति, रोज़, दररोज, रु';

/** Words around the title of a due, advance or deposit, as in "Old dues" or "Due amount". */
export const BALANCE_QUALIFIERS =
  'old, previous, prev, last, opening, total, amount, amt, purana, पुराना, पुरानी, पिछला, पिछली, कुल, रकम, मागील, मागची, जुनी, एकूण, रक्कम';

export const SERIAL_NUMBER_TITLES =
  'sr, sr no, s no, sn, sl, sl no, no, serial, serial no, serial number, index, क्र, क्रम, क्रमांक, क्र सं, अ क्र, अ नं, अनुक्रमांक';

/** Columns of numbers that Pheri does not store. */
export const UNUSED_NUMBER_TITLES =
  'id, product id, item code, sku, barcode, ean, pin, pin code, rating, cost, cost price, purchase price, purchase rate, खरीद भाव, खरेदी दर';
