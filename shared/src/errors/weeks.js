import { counted } from "./counted.js";

export const weekErrors = {
  week_exam_repeated: {
    status: 400,
    en: "Choose each exam only once",
    tr: "Her sınavı yalnızca bir kez seçin",
  },
  week_range: {
    status: 400,
    en: ({ limit }) => `Choose a range of 1 to ${limit} days`,
    tr: ({ limit }) => `1 ile ${limit} gün arasında bir tarih aralığı seçin`,
  },
  week_not_saved: {
    status: 409,
    en: ({ exam, reason }) => `Nothing was saved, because of ${exam}. ${reason.en}`,
    tr: ({ exam, reason }) => `${exam} nedeniyle hiçbir oturum kaydedilmedi. ${reason.tr}`,
  },
  week_already_scheduled: {
    status: 409,
    en: ({ name, when }) => `${name} already has a session of this exam on ${when.en}`,
    tr: ({ name, when }) => `${name} için bu sınavın bir oturumu zaten var (${when.tr})`,
  },
  week_rooms_too_small: {
    status: 409,
    en: ({ needed, capacity }) =>
      `Not enough seats: it needs ${counted(needed, "seat")}, and the chosen rooms hold ${capacity}. Add rooms, or plan fewer of its classes at a time.`,
    tr: ({ needed, capacity }) =>
      `Sıra yetersiz: ${needed} sıra gerekiyor, seçilen salonlarda ${capacity} sıra var. Salon ekleyin veya sınıfları ayrı ayrı planlayın.`,
  },
  week_class_busy: {
    status: 409,
    en: ({ name }) =>
      `At every start time, a class of this exam sits another one (most often ${name}). Add days or start times.`,
    tr: ({ name }) =>
      `Her başlangıç saatinde sınıflardan birinin başka bir sınavı var (en çok ${name}). Gün veya saat ekleyin.`,
  },
  week_daily_limit: {
    status: 409,
    en: ({ name, limit }) =>
      `${name} would go over the daily limit of ${counted(limit, "exam")}. Add days, or raise the limit.`,
    tr: ({ name, limit }) =>
      `${name} günlük ${limit} sınav sınırını aşıyor. Gün ekleyin veya sınırı yükseltin.`,
  },
  week_rooms_busy: {
    status: 409,
    en: ({ needed, free }) =>
      `Not enough free rooms: it needs ${counted(needed, "seat")}, and other exams leave at most ${free} when its classes can sit. Add rooms or start times.`,
    tr: ({ needed, free }) =>
      `Boş salon yetersiz: ${needed} sıra gerekiyor, sınıfların uygun olduğu saatlerde en fazla ${free} sıra boş. Salon veya saat ekleyin.`,
  },
  week_supervisors_short: {
    status: 409,
    en: ({ needed, free }) =>
      `Not enough supervisors: it needs ${needed}, one for each room, and has ${free} free at the best time. Add supervisors.`,
    tr: ({ needed, free }) =>
      `Gözetmen yetersiz: her salona bir kişi olmak üzere ${needed} gözetmen gerekiyor, en uygun saatte ${free} gözetmen boş. Gözetmen ekleyin.`,
  },
};
