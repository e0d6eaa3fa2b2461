export const sheetErrors = {
  sheets_need_key: {
    status: 409,
    en: ({ className }) => `Write the answer key for ${className} before printing its sheets`,
    tr: ({ className }) =>
      `Cevap kâğıtlarını yazdırmadan önce ${className} için cevap anahtarını hazırlayın`,
  },
  sheets_need_seating: {
    status: 409,
    en: "Nobody is seated in this room. Save the seating plan first, or print by class.",
    tr: "Bu salona kimse yerleştirilmemiş. Önce oturma planını kaydedin ya da sınıfa göre yazdırın.",
  },
  sheets_need_students: {
    status: 409,
    en: "There are no students to print sheets for",
    tr: "Cevap kâğıdı yazdırılacak öğrenci yok",
  },
  sheets_part_missing: {
    status: 404,
    en: ({ partCount }) => `There is no such part. The last is part ${partCount}.`,
    tr: ({ partCount }) => `Böyle bir bölüm yok. Toplam ${partCount} bölüm var.`,
  },
  sheet_of_another_exam: {
    status: 409,
    en: "Sheet belongs to another exam",
    tr: "Cevap kâğıdı başka bir sınava ait",
  },
  sheet_out_of_date: {
    status: 409,
    en: "This sheet is out of date: the questions changed after it was printed. Enter its answers by hand, or print a new one.",
    tr: "Bu cevap kâğıdı güncel değil: yazdırıldıktan sonra sorular değişti. Cevapları elle girin ya da yenisini yazdırın.",
  },
  photo_not_image: {
    status: 422,
    en: "This file is not an image that can be read. Send a JPEG or PNG photo.",
    tr: "Bu dosya okunabilir bir görüntü değil. JPEG ya da PNG biçiminde bir fotoğraf gönderin.",
  },
  photo_too_many_pixels: {
    status: 413,
    en: ({ megapixels }) => `The photo is too large: the limit is ${megapixels} megapixels`,
    tr: ({ megapixels }) => `Fotoğraf çok büyük: sınır ${megapixels} megapiksel`,
  },
  photo_corners_missing: {
    status: 422,
    en: "The sheet's four corner marks were not found. Retake the photo with the whole sheet in view and nothing over its corners.",
    tr: "Kâğıdın dört köşe işareti bulunamadı. Kâğıdın tamamı görünecek ve köşeleri açık kalacak şekilde yeniden çekin.",
  },
  photo_code_unreadable: {
    status: 422,
    en: "The sheet's code could not be read. Uncover it, move closer and retake the photo.",
    tr: "Kâğıttaki karekod okunamadı. Üzerini açın, yaklaşın ve yeniden çekin.",
  },
  photo_blurred: {
    status: 422,
    en: "The photo is too blurred or dim to trust. Move closer, find more light, hold the phone still and retake it.",
    tr: "Fotoğraf çok bulanık ya da karanlık. Daha aydınlık bir yerde yaklaşın, telefonu sabit tutun ve yeniden çekin.",
  },
  photo_rows_hidden: {
    status: 422,
    en: "Too many rows could not be made out. Lay the sheet flat, uncover it and retake the photo from closer.",
    tr: "Satırların çoğu seçilemiyor. Kâğıdı düz bir yere koyun, üzerini açın ve daha yakından yeniden çekin.",
  },
};
