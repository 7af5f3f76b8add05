export const dues = {
  errors: {
    effective_month_out_of_range: 'हिसाब शुरू होने से लेकर अगले एक साल तक का महीना चुनें।',
    due_date_in_past: 'आज की या आगे की तारीख चुनें।',
    levy_without_flats: 'कम से कम एक फ़्लैट चुनें।',
    reminder_nothing_due: 'इस फ़्लैट का अब कुछ बाकी नहीं है।',
    reminder_claim_pending: 'उनका कहना है कि भुगतान हो गया। पहले उसे जाँच लें।',
    reminder_no_resident: 'इस फ़्लैट से अभी कोई ऐप पर नहीं है। मैसेज शेयर करें।',
  },
};
