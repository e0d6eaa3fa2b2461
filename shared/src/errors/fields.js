/** What can be wrong with one field. A form shows these beside the field. */
export const fieldErrors = {
  field_required: { status: 400, en: "This is required", tr: "Bu alan zorunludur" },
  field_invalid: { status: 400, en: "This is not valid", tr: "Bu değer geçerli değil" },
  field_not_a_number: { status: 400, en: "Enter a number", tr: "Bir sayı girin" },
  field_not_whole: { status: 400, en: "Enter a whole number", tr: "Bir tam sayı girin" },
  field_too_low: {
    status: 400,
    en: ({ limit }) => `Enter ${limit} or more`,
    tr: ({ limit }) => `En az ${limit} girin`,
  },
  field_too_high: {
    status: 400,
    en: ({ limit }) => `Enter ${limit} or less`,
    tr: ({ limit }) => `En fazla ${limit} girin`,
  },
  field_too_short: {
    status: 400,
    en: ({ limit }) => `Use at least ${limit} characters`,
    tr: ({ limit }) => `En az ${limit} karakter kullanın`,
  },
  field_too_long: {
    status: 400,
    en: ({ limit }) => `Use at most ${limit} characters`,
    tr: ({ limit }) => `En fazla ${limit} karakter kullanın`,
  },
  field_too_few: {
    status: 400,
    en: ({ limit }) => `Choose at least ${limit}`,
    tr: ({ limit }) => `En az ${limit} seçim yapın`,
  },
  field_too_many: {
    status: 400,
    en: ({ limit }) => `Choose at most ${limit}`,
    tr: ({ limit }) => `En fazla ${limit} seçim yapın`,
  },
  field_year: {
    status: 400,
    en: "Choose a date from 2000 to 2999",
    tr: "2000 ile 2999 arasında bir tarih seçin",
  },
};
