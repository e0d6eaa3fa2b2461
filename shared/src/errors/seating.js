export const seatingErrors = {
  over_capacity: {
    status: 409,
    en: ({ enrolled, capacity }) =>
      `Over capacity: ${enrolled}/${capacity}. Add a room or take out a class.`,
    tr: ({ enrolled, capacity }) =>
      `Kapasite aşıldı: ${enrolled}/${capacity}. Salon ekleyin ya da bir sınıfı çıkarın.`,
  },
  seating_too_large: {
    status: 409,
    en: ({ students, seats }) =>
      `A seating plan holds at most ${students} students and ${seats} seats. Split the session.`,
    tr: ({ students, seats }) =>
      `Bir oturma planında en fazla ${students} öğrenci ve ${seats} sıra olabilir. Oturumu bölün.`,
  },
  room_outside_session: {
    status: 400,
    en: ({ name }) => `${name} is not one of this session's rooms`,
    tr: ({ name }) => `${name} bu oturumun salonlarından biri değil`,
  },
  student_outside_session: {
    status: 400,
    en: ({ name }) => `${name} is not one of this session's students`,
    tr: ({ name }) => `${name} bu oturumun öğrencilerinden biri değil`,
  },
  seat_unusable: {
    status: 400,
    en: ({ room, seat }) => `Seat ${seat} in ${room} is blocked or does not exist`,
    tr: ({ room, seat }) => `${room}: ${seat} numaralı sıra kapalı ya da böyle bir sıra yok`,
  },
  seat_taken_twice: {
    status: 400,
    en: ({ room, seat }) => `Seat ${seat} in ${room} has two students`,
    tr: ({ room, seat }) => `${room}: ${seat} numaralı sıraya iki öğrenci yerleştirilmiş`,
  },
  student_seated_twice: {
    status: 400,
    en: ({ name }) => `${name} has two seats`,
    tr: ({ name }) => `${name} iki ayrı sıraya yerleştirilmiş`,
  },
  register_out_of_date: {
    status: 409,
    en: "One of these students is not in the session any more. Refresh the register.",
    tr: "Bu öğrencilerden biri artık oturumda değil. Yoklamayı yenileyin.",
  },
  register_of_cancelled_session: {
    status: 409,
    en: "This session is cancelled, so it has no register",
    tr: "Bu oturum iptal edildiği için yoklama alınamaz",
  },
};
