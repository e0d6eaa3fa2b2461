const words = (text) => text.trim().split(/\s+/);

const FIRST_NAMES = words(`
  Ada Ali Alp Arda Asya Ayla Azra Baran Belinay Berk Beyza Burak Can Ceren Çağla Çınar Defne Deniz
  Derin Doruk Duru Ece Ecrin Efe Ela Elif Emir Eren Eylül Furkan Gökçe Hira Ilgaz Irmak İlayda İpek
  Kaan Kerem Kuzey Lale Melis Mert Mina Miraç Nehir Nisa Onur Ozan Ömer Öykü Poyraz Rüzgâr Selin
  Sude Şevval Toprak Tuna Umut Ülkü Yağmur Yiğit Yusuf Zehra Zeynep
`);

const LAST_NAMES = words(`
  Acar Akın Aksoy Aktaş Altın Arslan Aslan Ateş Avcı Aydın Bozkurt Bulut Coşkun Çakır Çelik Çetin
  Doğan Duman Erdem Erdoğan Gül Güler Güneş Işık İnan Kaplan Kara Karaca Keskin Kılıç Koç Korkmaz
  Kurt Özcan Özdemir Özer Özkan Öztürk Polat Sarı Şen Şimşek Taş Tekin Turan Uçar Ünal Yalçın Yavuz
  Yıldırım Yıldız Yılmaz Yüksel
`);

export const madeUpName = (random) => `${random.pick(FIRST_NAMES)} ${random.pick(LAST_NAMES)}`;
