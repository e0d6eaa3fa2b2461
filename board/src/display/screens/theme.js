export const COLOURS = {
  ground: "#0F172A",
  key: "#1E293B",
  outline: "#64748B",
  brand: "#2563EB",
  message: "#0369A1",
  text: "#FFFFFF",
  secondText: "#CBDDF7",
  warning: "#FCD34D",
  badNews: "#FCA5A5",
};

export const WEIGHTS = { regular: 400, semiBold: 600, bold: 700 };
