export const displayErrors = {
  display_not_linux: {
    status: 409,
    en: ({ system }) => `This board runs ${system}. Locks and messages need Linux with X11.`,
    tr: ({ system }) => `Bu tahtada ${system} çalışıyor. Kilit ve mesaj için Linux ve X11 gerekir.`,
  },
  display_wayland: {
    status: 409,
    en: "This board's desktop uses Wayland, which cannot be locked. Switch it to an X11 (Xorg) session.",
    tr: "Bu tahtanın masaüstü Wayland kullandığı için kilitlenemiyor. X11 (Xorg) oturumuna geçin.",
  },
  display_missing: {
    status: 409,
    en: "The board's agent has no display. Start it with DISPLAY set.",
    tr: "Tahta yazılımı ekran bulamadı. Yazılımı DISPLAY ayarıyla başlatın.",
  },
  display_unreachable: {
    status: 409,
    en: "The board's display does not answer. Check that someone is logged in to its desktop.",
    tr: "Tahtanın ekranı yanıt vermiyor. Masaüstü oturumunun açık olduğunu kontrol edin.",
  },
  display_input_busy: {
    status: 409,
    en: "Another program, or a finger on the screen, is holding the board's input",
    tr: "Başka bir program ya da ekranda basılı duran bir parmak tahtanın kilitlenmesini engelliyor",
  },
  display_drawing_failed: {
    status: 409,
    en: "The board could not draw the message. Send it again.",
    tr: "Tahta mesajı gösteremedi. Yeniden gönderin.",
  },
};
