export const reportErrors = {
  no_results: { status: 409, en: "No results yet", tr: "Henüz sonuç yok" },
  no_plans: {
    status: 409,
    en: "There are no lesson plans in this week",
    tr: "Bu haftada ders planı yok",
  },
};
