/** In the order in which the app asks about their columns. */
export const FLAT_FIELDS = [
  'number',
  'blockName',
  'ownerName',
  'ownerPhone',
  'dueAmount',
  'openingBalance',
] as const;

/** The column index of a field that the file does not have. */
export const NO_COLUMN = -1;

/** `Amount` and `Dues` match both amount fields on purpose, so that the admin is asked. */
export const FLAT_TITLE_PATTERNS = {
  number:
    /^(flat|unit|apartment|apt|house|door|villa|room|flat unit)s? ?(no|nos|num|number|id)?$|^[hd] ?no$|^(फ़?्लैट|मकान|ఫ్లాట్|ఇంటి)( नं\S*| संख्या| నం\S*| నెం\S*)?$/u,
  blockName:
    /^((block|wing|tower|building|bldg|blk) ?){1,2}(name|no|number)?$|^(ब्लॉक|विंग|टावर|బ్లాక్|టవర్)$/u,
  ownerName:
    /^(name of (the )?)?(flat ?|house ?)?(owner|member|resident)s? ?(full ?)?(names?)?( \d)?$|^(full ?)?names?$|^(मालिक|(मालिक का )?नाम|యజమాని|(యజమాని )?పేరు)$/u,
  ownerPhone:
    /^(owner ?|primary |alternate |alt |registered )?((mobile|mob|phone|ph|cell|contact|tel|telephone|whatsapp) ?){1,2}(no|nos|num|numbers?)?( \d)?$|^(मोबाइल|फ़?ोन|మొబైల్|ఫోన్)/u,
  dueAmount:
    /^(monthly ?)?(maintenance|maint|dues?|amount|rate|charges?|fees?|subscription|contribution) ?(amount|amt|charges?|fees?|dues?)?( per month| month| monthly| p ?m)?$|^(monthly|per month)$|^(मासिक|मेंटेनेंस|నెలవారీ|మెయింటెనెన్స్)/u,
  openingBalance:
    /^(total |old |previous |past )?(opening|arrear|outstanding|pending|balance|op bal)(?!.* (months|days|since|paid|received)\b)|^(old|previous|past) dues?\b|^(dues?|amount|due ?amount|amount ?due)$|^(बकाया|पिछला बकाया|బకాయి|పాత బకాయి)/u,
};

/** A column that is subtracted from the opening balance. A rent or security advance is not one. */
export const ADVANCE_TITLE_PATTERN =
  /^((opening|maintenance|total|paid in) )?(advances?|adv|prepaid|excess)( (paid|received|payment|maintenance|amount|amt|balance))*$|^(opening|(opening )?balance) (cr|credit|advance)$|^credit balance$|^(एडवांस|अग्रिम|అడ్వాన్స్)$/u;
