const FIELDS = {
  name: { en: "name", tr: "Ad soyad" },
  firstName: { en: "first name", tr: "Ad" },
  lastName: { en: "last name", tr: "Soyad" },
  number: { en: "student number", tr: "Öğrenci numarası" },
  class: { en: "class", tr: "Sınıf" },
  section: { en: "section", tr: "Şube" },
  grade: { en: "grade", tr: "Sınıf düzeyi" },
  username: { en: "username", tr: "Kullanıcı adı" },
  subject: { en: "subject", tr: "Ders" },
  code: { en: "outcome code", tr: "Kazanım kodu" },
  text: { en: "outcome text", tr: "Kazanım metni" },
  teacher: { en: "teacher", tr: "Öğretmen" },
  room: { en: "room", tr: "Salon" },
  day: { en: "day", tr: "Gün" },
  startTime: { en: "start time", tr: "Başlangıç saati" },
  endTime: { en: "end time", tr: "Bitiş saati" },
};

const NEEDED_HEADERS = {
  students: { en: "Number and Full name", tr: "Öğrenci No ve Adı Soyadı" },
  staff: {
    en: "Name, with Username and Role if you have them",
    tr: "Adı Soyadı, varsa Kullanıcı Adı ve Görevi",
  },
  outcomes: { en: "Code and Text", tr: "Kod ve Kazanım" },
  timetable: {
    en: "Teacher, Class, Subject, Day, Start and End",
    tr: "Öğretmen, Sınıf, Ders, Gün, Başlangıç ve Bitiş",
  },
};

const fileErrors = {
  import_unreadable: {
    status: 422,
    en: "This file cannot be read. Save it as .xlsx or CSV, with no password, and try again.",
    tr: "Bu dosya okunamıyor. Parolasız bir .xlsx veya CSV olarak kaydedip yeniden deneyin.",
  },
  import_wrong_encoding: {
    status: 422,
    en: ({ encoding }) =>
      `This file is not ${encoding} text. Choose its encoding (Turkish Excel saves Windows-1254), or save it as .xlsx or CSV UTF-8.`,
    tr: ({ encoding }) =>
      `Bu dosya ${encoding} metni değil. Kodlamasını seçin (Türkçe Excel, Windows-1254 kullanır) ya da .xlsx veya CSV UTF-8 olarak kaydedin.`,
  },
  import_unknown_encoding: {
    status: 400,
    en: ({ encoding }) => `There is no encoding called ${encoding}`,
    tr: ({ encoding }) => `${encoding} adında bir kodlama yok`,
  },
  import_broken_quotes: {
    status: 422,
    en: ({ row }) => `Row ${row} has a stray quotation mark. Remove it and try again.`,
    tr: ({ row }) => `${row}. satırda fazladan bir tırnak işareti var. Silip yeniden deneyin.`,
  },
  import_no_header: {
    status: 422,
    en: ({ kind }) =>
      `No header row was found. It needs these columns: ${NEEDED_HEADERS[kind].en}.`,
    tr: ({ kind }) => `Başlık satırı bulunamadı. Gereken sütunlar: ${NEEDED_HEADERS[kind].tr}.`,
  },
  import_empty: {
    status: 422,
    en: "This file has no rows to import",
    tr: "Bu dosyada aktarılacak satır yok",
  },
  import_class_needed: {
    status: 422,
    en: "This file names no class. Choose the class that its students are in.",
    tr: "Bu dosyada sınıf belirtilmemiş. Öğrencilerin sınıfını seçin.",
  },
  import_subject_needed: {
    status: 422,
    en: "This file names no subject. Choose the subject that its outcomes belong to.",
    tr: "Bu dosyada ders belirtilmemiş. Kazanımların ait olduğu dersi seçin.",
  },
  import_too_many_rows: {
    status: 413,
    en: ({ limit }) => `This file has over ${limit.toLocaleString("en")} rows. Split it up.`,
    tr: ({ limit }) => `Bu dosya ${limit.toLocaleString("tr")} satırı aşıyor. Dosyayı bölün.`,
  },
  import_too_heavy: {
    status: 413,
    en: "This file holds too much to read. Copy just the list to a new workbook, or save it as CSV.",
    tr: "Bu dosya okunamayacak kadar yüklü. Yalnızca listeyi yeni bir dosyaya kopyalayın veya CSV olarak kaydedin.",
  },
  import_too_many_accounts: {
    status: 413,
    en: ({ limit }) => `One import can issue at most ${limit} passwords. Split the file up.`,
    tr: ({ limit }) => `Bir aktarımda en fazla ${limit} parola verilebilir. Dosyayı bölün.`,
  },
  import_staff_changed: {
    status: 409,
    en: "Someone changed the staff during the import, so nothing was saved. Try again.",
    tr: "Aktarım sırasında personel listesi değiştiği için hiçbir şey kaydedilmedi. Yeniden deneyin.",
  },
};

const aboutRow = (en, tr) => ({ status: 422, en, tr });

const rowProblems = {
  import_value_missing: aboutRow(
    ({ field }) => `The ${FIELDS[field].en} is missing`,
    ({ field }) => `${FIELDS[field].tr} eksik`,
  ),
  import_value_too_long: aboutRow(
    ({ field, limit }) => `The ${FIELDS[field].en} is longer than ${limit} characters`,
    ({ field, limit }) => `${FIELDS[field].tr} ${limit} karakterden uzun`,
  ),
  import_value_garbled: aboutRow(
    ({ field, value }) =>
      `The ${FIELDS[field].en} "${value}" is garbled. Check the encoding, or type it again.`,
    ({ field, value }) =>
      `${FIELDS[field].tr} bozuk: "${value}". Kodlamayı kontrol edin veya yeniden yazın.`,
  ),
  import_value_converted: aboutRow(
    ({ field, value }) =>
      `A spreadsheet turned the ${FIELDS[field].en} into "${value}". Format the column as text and type it again.`,
    ({ field, value }) =>
      `${FIELDS[field].tr}, tabloda "${value}" değerine dönüşmüş. Sütunu metin olarak biçimlendirip yeniden yazın.`,
  ),
  import_extra_cells: aboutRow(
    "This row has more cells than the header. Put quotation marks round text that holds the separator.",
    "Bu satırda başlıktan fazla hücre var. Ayırıcı içeren metni tırnak içine alın.",
  ),
  import_bad_grade: aboutRow(
    ({ value }) => `The grade must be from 1 to 12, not "${value}"`,
    ({ value }) => `Sınıf düzeyi 1 ile 12 arasında olmalıdır: "${value}"`,
  ),
  import_class_without_grade: aboutRow(
    ({ name }) =>
      `The class ${name} does not start with a grade from 1 to 12. Give one in a Grade column.`,
    ({ name }) =>
      `${name} sınıfının adı 1 ile 12 arasında bir düzeyle başlamıyor. Sınıf Düzeyi sütununda belirtin.`,
  ),
  import_grade_differs: aboutRow(
    ({ name, grade, row }) => `Row ${row} already puts class ${name} in grade ${grade}`,
    ({ name, grade, row }) => `${name} sınıfının düzeyi ${row}. satırda ${grade} olarak verilmiş`,
  ),
  import_bad_day: aboutRow(
    ({ value }) => `"${value}" is not a day of the week`,
    ({ value }) => `"${value}" haftanın bir günü değil`,
  ),
  import_bad_time: aboutRow(
    ({ value }) => `"${value}" is not a time. Write it like 08:30.`,
    ({ value }) => `"${value}" bir saat değil. 08:30 biçiminde yazın.`,
  ),
  import_day_too_full: aboutRow(
    ({ name, limit }) => `${name} has more than ${limit} lessons that day`,
    ({ name, limit }) => `${name} için o gün ${limit} dersten fazlası girilmiş`,
  ),
  import_repeated: aboutRow(
    ({ field, value, row, sheet }) =>
      `The ${FIELDS[field].en} ${value} is already used in row ${row}${sheet ? ` (${sheet})` : ""}`,
    ({ field, value, row, sheet }) =>
      `${FIELDS[field].tr} ${value}, ${row}. satırda${sheet ? ` (${sheet})` : ""} zaten kullanılmış`,
  ),
};

const rowWarnings = {
  import_maybe_renumbered: aboutRow(
    ({ name, number }) =>
      `${name} is also on file with number ${number}. If this is the same student, change their number first.`,
    ({ name, number }) =>
      `${name}, ${number} numarasıyla da kayıtlı. Aynı öğrenciyse önce numarasını değiştirin.`,
  ),
  import_class_regraded: aboutRow(
    ({ name, grade }) => `Class ${name} moves to grade ${grade}`,
    ({ name, grade }) => `${name} sınıfının düzeyi ${grade} olarak değişir`,
  ),
  import_unknown_role: aboutRow(
    ({ value }) => `"${value}" is not a known role. A new account is made a teacher.`,
    ({ value }) => `"${value}" bilinen bir rol değil. Yeni hesap öğretmen olarak açılır.`,
  ),
  import_stays_admin: aboutRow(
    ({ name }) => `${name} stays an administrator`,
    ({ name }) => `${name} yönetici olarak kalır`,
  ),
  import_namesake: aboutRow(
    ({ name }) => `Someone else is also called ${name}. This row makes a separate account.`,
    ({ name }) => `${name} adında başka biri daha var. Bu satır için ayrı bir hesap açılır.`,
  ),
  import_unknown_teacher: aboutRow(
    ({ name }) =>
      `${name} has no account, so this lesson is left out. Add them, then import again.`,
    ({ name }) =>
      `${name} için hesap olmadığından bu ders aktarılmaz. Hesabı ekleyip yeniden aktarın.`,
  ),
  import_ambiguous_teacher: aboutRow(
    ({ name }) =>
      `Several people are called ${name}, so this lesson is left out. Write the username instead.`,
    ({ name }) =>
      `${name} adında birden çok kişi olduğundan bu ders aktarılmaz. Ad yerine kullanıcı adını yazın.`,
  ),
  import_unknown_class: aboutRow(
    ({ name }) =>
      `There is no class ${name} and its name gives no grade, so this lesson is left out. Add the class first.`,
    ({ name }) =>
      `${name} sınıfı yok ve düzeyi adından anlaşılmıyor; bu ders aktarılmaz. Önce sınıfı ekleyin.`,
  ),
};

export const importErrors = { ...fileErrors, ...rowProblems, ...rowWarnings };
