export const markingErrors = {
  questions_misnumbered: {
    status: 400,
    en: "Number the questions from 1, in order",
    tr: "Soruları 1'den başlayarak sırayla numaralandırın",
  },
  question_range_backwards: {
    status: 400,
    en: "This comes before the first question",
    tr: "Son soru ilk sorudan önce olamaz",
  },
  outcome_outside_subject: {
    status: 400,
    en: ({ name }) => `${name} is an outcome of another subject`,
    tr: ({ name }) => `${name} başka bir dersin kazanımı`,
  },
  class_has_paper: {
    status: 409,
    en: ({ name }) => `${name} already has an answer key for this exam`,
    tr: ({ name }) => `${name} için bu sınavda zaten bir cevap anahtarı var`,
  },
  key_changes_exam: {
    status: 400,
    en: "An answer key cannot move to another exam",
    tr: "Cevap anahtarı başka bir sınava taşınamaz",
  },
  key_layout_fixed: {
    status: 409,
    en: "This key has results, so its questions cannot be added, removed, reordered or change kind",
    tr: "Bu anahtarın sonuçları var; soru eklenemez, çıkarılamaz, soruların sırası ve türü değiştirilemez",
  },
  key_has_results: {
    status: 409,
    en: ({ count }) => `This key cannot be deleted while it has results (${count})`,
    tr: ({ count }) => `Bu anahtarın ${count} sonucu var, bu yüzden silinemez`,
  },
  class_has_results: {
    status: 409,
    en: ({ name }) => `${name} has results in this exam, so it cannot be taken out`,
    tr: ({ name }) => `${name} sınıfının bu sınavda sonuçları var, bu yüzden çıkarılamaz`,
  },
  key_missing: {
    status: 409,
    en: "This class has no answer key for the exam yet. Add the key first.",
    tr: "Bu sınıfın bu sınav için cevap anahtarı yok. Önce anahtarı ekleyin.",
  },
  student_outside_exam: {
    status: 400,
    en: "This student does not sit this exam",
    tr: "Bu öğrenci bu sınava girmiyor",
  },
  answer_count_wrong: {
    status: 400,
    en: ({ count }) => `Give one answer for each question. The key has ${count}.`,
    tr: ({ count }) => `Her soru için bir cevap girin. Anahtarda ${count} soru var.`,
  },
  choice_invalid: {
    status: 400,
    en: ({ no }) => `Question ${no} takes a choice from A to E`,
    tr: ({ no }) => `${no}. soru için A ile E arasında bir şık seçin`,
  },
  mark_invalid: {
    status: 400,
    en: ({ no, points }) => `Question ${no} takes a mark from 0 to ${points}`,
    tr: ({ no, points }) => `${no}. soru için 0 ile ${points} arasında bir puan girin`,
  },
  score_too_high: {
    status: 400,
    en: ({ points }) => `The score can be at most ${points}`,
    tr: ({ points }) => `Puan en fazla ${points} olabilir`,
  },
  result_exists: {
    status: 409,
    en: "This student already has a result for this exam",
    tr: "Bu öğrencinin bu sınavda zaten bir sonucu var",
  },
  result_belongs_elsewhere: {
    status: 409,
    en: "This result belongs to another student or exam",
    tr: "Bu sonuç başka bir öğrenciye ya da sınava ait",
  },
};
