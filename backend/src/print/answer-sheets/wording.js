export const SHEET_WORDING = {
  en: {
    title: "Answer sheets",
    className: "Class",
    number: "Number",
    room: "Room",
    seat: "Seat",
    written: "Written answer",
    howToMark:
      "Fill one circle for each question, in dark pencil or pen. Erase fully to change an answer.",
    keepClear: "Do not fold this sheet, or write on the code or the four corner marks.",
  },
  tr: {
    title: "Cevap kâğıtları",
    className: "Sınıf",
    number: "Numara",
    room: "Salon",
    seat: "Sıra",
    written: "Açık uçlu soru",
    howToMark:
      "Her soru için tek bir yuvarlağı koyu renkle doldurun. Değiştireceğiniz cevabı iyice silin.",
    keepClear: "Kâğıdı katlamayın; karekodun ve dört köşe işaretinin üzerine yazmayın.",
  },
};
