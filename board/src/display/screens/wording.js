export const WORDING = {
  en: {
    locked: "This board is locked",
    datePattern: "EEEE d MMMM",
    timeLeft: (end) => `left · ends at ${end}`,
    openKeypad: "Unlock with a code",
    enterCode: "Enter the unlock code",
    wrongCode: "Wrong or used code. Try again.",
    wait: (time) => `Too many tries. Wait ${time}.`,
  },
  tr: {
    locked: "Bu tahta kilitli",
    datePattern: "d MMMM EEEE",
    timeLeft: (end) => `kaldı · bitiş saati ${end}`,
    openKeypad: "Kilidi kodla aç",
    enterCode: "Kilit açma kodunu girin",
    wrongCode: "Kod yanlış ya da kullanılmış.",
    wait: (time) => `Çok fazla deneme. ${time} bekleyin.`,
  },
};
