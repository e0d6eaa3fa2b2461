import { counted } from "./counted.js";

export const schoolErrors = {
  name_taken: {
    status: 409,
    en: ({ name }) => `${name} already exists`,
    tr: ({ name }) => `${name} zaten var`,
  },
  student_number_taken: {
    status: 409,
    en: ({ number, name }) => `Number ${number} already belongs to ${name}`,
    tr: ({ number, name }) => `${number} numarası başka bir öğrenciye ait: ${name}`,
  },
  seat_outside_room: {
    status: 400,
    en: "A blocked seat lies outside the room",
    tr: "Kapalı bir sıra salonun dışında kalıyor",
  },
  ends_before_start: {
    status: 400,
    en: "The end must be after the start",
    tr: "Bitiş, başlangıçtan sonra olmalıdır",
  },
  lesson_clash: {
    status: 409,
    en: ({ name, startTime, endTime }) =>
      `${name} already has a lesson at ${startTime}–${endTime} that day`,
    tr: ({ name, startTime, endTime }) =>
      `${name} o gün ${startTime}–${endTime} arasında başka bir derste`,
  },
  used_by_session: {
    status: 409,
    en: ({ exam, when }) =>
      `This cannot be removed: the session of ${exam} on ${when.en} uses it. Change or cancel that session first.`,
    tr: ({ exam, when }) =>
      `Kaldırılamaz: ${exam} oturumu (${when.tr}) bunu kullanıyor. Önce o oturumu değiştirin veya iptal edin.`,
  },
  used_by_lessons: {
    status: 409,
    en: ({ count }) =>
      `This cannot be removed: the timetable uses it in ${counted(count, "lesson")}. Change the timetable first.`,
    tr: ({ count }) =>
      `Kaldırılamaz: ders programında ${count} derste kullanılıyor. Önce ders programını değiştirin.`,
  },
  class_has_students: {
    status: 409,
    en: ({ count }) =>
      `This class cannot be removed: it has ${counted(count, "student")}. Move or remove them first.`,
    tr: ({ count }) =>
      `Bu sınıf kaldırılamaz: ${count} öğrencisi var. Önce öğrencileri taşıyın veya kaldırın.`,
  },
  outcome_in_use: {
    status: 409,
    en: "An answer key or lesson plan uses this outcome, so it cannot move to another subject",
    tr: "Bu kazanım bir cevap anahtarında veya ders planında kullanıldığı için başka bir derse taşınamaz",
  },
  room_has_boards: {
    status: 409,
    en: ({ count }) =>
      `This room cannot be removed: it has ${counted(count, "board")}. Move or remove them first.`,
    tr: ({ count }) =>
      `Bu salon kaldırılamaz: ${count} tahtası var. Önce tahtaları taşıyın veya kaldırın.`,
  },
  record_archived: {
    status: 409,
    en: ({ name }) => `${name} is archived. Restore it first.`,
    tr: ({ name }) => `${name} arşivde. Önce geri yükleyin.`,
  },
};
