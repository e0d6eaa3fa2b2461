export const examErrors = {
  room_clash: {
    status: 409,
    en: ({ name, exam, when }) => `Room clash: ${name} is booked for ${exam} on ${when.en}`,
    tr: ({ name, exam, when }) => `Salon çakışması: ${name}, ${exam} için ayrılmış (${when.tr})`,
  },
  class_clash: {
    status: 409,
    en: ({ name, exam, when }) => `Class clash: ${name} sits ${exam} on ${when.en}`,
    tr: ({ name, exam, when }) => `Sınıf çakışması: ${name}, ${exam} oturumunda (${when.tr})`,
  },
  supervisor_clash: {
    status: 409,
    en: ({ name, exam, when }) => `Supervisor clash: ${name} supervises ${exam} on ${when.en}`,
    tr: ({ name, exam, when }) =>
      `Gözetmen çakışması: ${name}, ${exam} oturumunda görevli (${when.tr})`,
  },
  class_outside_exam: {
    status: 400,
    en: ({ name }) => `${name} is not one of this exam's classes`,
    tr: ({ name }) => `${name} bu sınavın sınıflarından biri değil`,
  },
  student_outside_classes: {
    status: 400,
    en: ({ name }) => `${name} is not in one of this session's classes`,
    tr: ({ name }) => `${name} bu oturumun sınıflarından birinde değil`,
  },
  duty_outside_session: {
    status: 400,
    en: "Each supervisor can have one of the session's own rooms",
    tr: "Her gözetmene oturumun salonlarından yalnızca biri verilebilir",
  },
  exam_class_in_session: {
    status: 409,
    en: ({ name }) => `${name} has a session of this exam. Take it out of that session first.`,
    tr: ({ name }) => `${name} bu sınavın bir oturumunda. Önce o oturumdan çıkarın.`,
  },
  no_make_up_needed: {
    status: 409,
    en: "Nobody from this session still needs a make-up",
    tr: "Bu oturumda telafi bekleyen öğrenci kalmadı",
  },
  session_has_results: {
    status: 409,
    en: "Students of this session have results, so it must keep them",
    tr: "Bu oturumun öğrencilerinin sonuçları var; oturum bu öğrencileri korumalıdır",
  },
};
