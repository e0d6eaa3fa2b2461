import writeExcelFile from "write-excel-file/node";

const PREPARED_ROWS = 2000;

// Each column is its header and its line on the help sheet.
const TEMPLATES = {
  en: {
    help: "Help",
    students: {
      title: "Students",
      columns: {
        Class: "such as 9/A. A class that the school lacks is created.",
        Grade: "1 to 12. Leave it empty if the class starts with its grade.",
        Number: "the student's school number. No two students share one.",
        "Full name": "first and last names.",
      },
    },
    staff: {
      title: "Staff",
      columns: {
        "Full name": "first and last names.",
        Username: "leave it empty to have one made from the name.",
        Role: "teacher, manager or admin. Left empty, a new account is a teacher.",
      },
    },
    outcomes: {
      title: "Outcomes",
      columns: {
        Subject: "such as Physics. A subject that the school lacks is created.",
        Code: "such as PHY.9.1.1. No two outcomes of a subject share one.",
        Text: "what the student can do.",
      },
    },
    timetable: {
      title: "Timetable",
      columns: {
        Teacher: "the name or username of someone who has an account.",
        Class: "such as 9/A.",
        Subject: "such as Physics.",
        Room: "where the lesson is held. The teacher can then control its board.",
        Day: "such as Monday.",
        Start: "such as 08:30.",
        End: "such as 09:10.",
      },
    },
  },
  tr: {
    help: "Yardım",
    students: {
      title: "Öğrenciler",
      columns: {
        Sınıf: "örneğin 9/A. Kurumda olmayan sınıf oluşturulur.",
        "Sınıf Düzeyi": "1 ile 12 arası. Sınıfın adı düzeyiyle başlıyorsa boş bırakın.",
        "Öğrenci No": "öğrencinin okul numarası. İki öğrencide aynı olamaz.",
        "Adı Soyadı": "öğrencinin tam adı.",
      },
    },
    staff: {
      title: "Personel",
      columns: {
        "Adı Soyadı": "kişinin tam adı.",
        "Kullanıcı Adı": "boş bırakırsanız addan türetilir.",
        Rol: "öğretmen, idareci veya yönetici. Boşsa yeni hesap öğretmen olur.",
      },
    },
    outcomes: {
      title: "Kazanımlar",
      columns: {
        Ders: "örneğin Fizik. Kurumda olmayan ders oluşturulur.",
        Kod: "örneğin FİZ.9.1.1. Bir dersin iki kazanımında aynı olamaz.",
        Kazanım: "kazanımın metni.",
      },
    },
    timetable: {
      title: "Ders programı",
      columns: {
        Öğretmen: "hesabı olan bir kişinin adı soyadı veya kullanıcı adı.",
        Sınıf: "örneğin 9/A.",
        Ders: "örneğin Fizik.",
        Salon: "dersin yapıldığı yer. Öğretmen o salonun tahtasını yönetebilir.",
        Gün: "örneğin Pazartesi.",
        Başlangıç: "örneğin 08:30.",
        Bitiş: "örneğin 09:10.",
      },
    },
  },
};

/** An empty workbook to fill in. Examples are on the help sheet, so none is imported by mistake. */
export function templateWorkbook(kind, language) {
  const { title, columns } = TEMPLATES[language][kind];
  const headers = Object.keys(columns);
  // In cells formatted as text, Excel leaves 007 and 9-1 as they are typed.
  const emptyRow = headers.map(() => ({ value: "", type: String, format: "@" }));

  return writeExcelFile([
    {
      sheet: title,
      stickyRowsCount: 1,
      columns: headers.map(() => ({ width: 26 })),
      data: [
        headers.map((value) => ({ value, fontWeight: "bold" })),
        ...Array(PREPARED_ROWS).fill(emptyRow),
      ],
    },
    {
      sheet: TEMPLATES[language].help,
      columns: [{ width: 100 }],
      data: headers.map((header) => [`${header}: ${columns[header]}`]),
    },
  ]).toBuffer();
}
