/** Why a command failed, besides the display's reasons. A board may send these to the server. */
export const commandFailures = {
  command_unanswered: {
    status: 409,
    en: "The board did not answer within 10 minutes",
    tr: "Tahta 10 dakika içinde yanıt vermedi",
  },
  command_overtaken: {
    status: 409,
    en: "A rule, an exam or an unlock code took over before this reached the board. Send it again if you still want it.",
    tr: "Bu komut tahtaya ulaşmadan bir kural, sınav veya kilit açma kodu devreye girdi. Hâlâ gerekliyse yeniden gönderin.",
  },
  shutdown_refused: {
    status: 409,
    en: ({ reason }) => `The board's system refused to shut down: ${reason}`,
    tr: ({ reason }) => `Tahtanın işletim sistemi kapanmayı reddetti: ${reason}`,
  },
  shutdown_unconfirmed: {
    status: 409,
    en: "The board restarted before it could confirm the shutdown",
    tr: "Tahta, kapandığını bildiremeden yeniden başladı",
  },
  board_disk_unwritable: {
    status: 409,
    en: "The board cannot write to its disk, which may be full",
    tr: "Tahta diskine yazamıyor. Disk dolmuş olabilir.",
  },
  board_fault: {
    status: 409,
    en: "Something went wrong on the board. Its log has the details.",
    tr: "Tahtada bir sorun oluştu. Ayrıntılar tahtanın günlüğünde.",
  },
};

export const boardErrors = {
  ...commandFailures,
  device_offline: { status: 409, en: "Device offline", tr: "Cihaz çevrimdışı" },
  device_online: {
    status: 409,
    en: "This board is online, so it needs no code. Use Unlock.",
    tr: "Bu tahta çevrimiçi, koda gerek yok. Kilidi aç düğmesini kullanın.",
  },
  device_not_paired: {
    status: 409,
    en: "A board has no unlock codes until it is paired",
    tr: "Eşleştirilmemiş bir tahtanın kilit açma kodu olmaz",
  },
  no_boards_chosen: {
    status: 400,
    en: "Choose at least one room or board",
    tr: "En az bir salon veya tahta seçin",
  },
  no_boards_there: {
    status: 409,
    en: "There are no boards in the chosen rooms",
    tr: "Seçilen salonlarda tahta yok",
  },
  too_many_rules: {
    status: 409,
    en: ({ limit }) => `An institution can have ${limit} rules. Remove one first.`,
    tr: ({ limit }) => `Bir kurumda en fazla ${limit} kural olabilir. Önce birini kaldırın.`,
  },
  pairing_code_wrong: {
    status: 400,
    en: "This pairing code is wrong, used or expired. Choose Pair again in the app for a new one.",
    tr: "Eşleştirme kodu yanlış, kullanılmış veya süresi dolmuş. Yeni kod için uygulamada Yeniden eşleştir'i seçin.",
  },
  board_unknown: {
    status: 401,
    en: "The server does not know this board. Pair it again.",
    tr: "Sunucu bu tahtayı tanımıyor. Yeniden eşleştirin.",
  },
  board_removed: {
    status: 401,
    en: "This board was removed. Pair it again to use it.",
    tr: "Bu tahta kaldırıldı. Kullanmak için yeniden eşleştirin.",
  },
  board_has_no_pairing: {
    status: 409,
    en: ({ stateDir }) => `${stateDir} holds no pairing. Run the pair command first.`,
    tr: ({ stateDir }) => `${stateDir} içinde eşleştirme yok. Önce pair komutunu çalıştırın.`,
  },
  server_key_not_pinned: {
    status: 503,
    en: ({ pin }) =>
      `The server's key (${pin}) matches none of this board's pins, so nothing was sent. If the school's network inspects TLS, ask for the server's address to be exempted.`,
    tr: ({ pin }) =>
      `Sunucunun anahtarı (${pin}) tahtada kayıtlı anahtarlarla eşleşmediği için hiçbir şey gönderilmedi. Okul ağı TLS trafiğini inceliyorsa sunucu adresinin muaf tutulmasını isteyin.`,
  },
};
