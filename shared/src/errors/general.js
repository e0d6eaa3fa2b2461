export const generalErrors = {
  invalid: {
    status: 400,
    en: ({ fields }) =>
      fields.map(({ path, message }) => (path ? `${path}: ${message}` : message)).join("; "),
    tr: "Bazı bilgiler geçerli değil. Kontrol edip yeniden deneyin.",
  },
  unreadable_request: {
    status: 400,
    en: "The request could not be read",
    tr: "İstek okunamadı",
  },
  file_missing: {
    status: 400,
    en: ({ field }) => `Send one file, in the multipart field "${field}"`,
    tr: "Dosya sunucuya ulaşmadı. Yeniden deneyin.",
  },
  bad_cursor: {
    status: 400,
    en: "The cursor does not belong to this list",
    tr: "İmleç bu listeye ait değil",
  },
  not_signed_in: { status: 401, en: "Sign in again", tr: "Yeniden giriş yapın" },
  not_permitted: { status: 403, en: "Not permitted", tr: "İzniniz yok" },
  licence_inactive: {
    status: 403,
    en: "Licence inactive – contact your administrator",
    tr: "Lisans etkin değil – yöneticinize başvurun",
  },
  not_found: {
    status: 404,
    en: "Not found. It may have been removed.",
    tr: "Bulunamadı. Kaldırılmış olabilir.",
  },
  stale_version: {
    status: 409,
    en: "Someone else changed this while you were editing it",
    tr: "Siz düzenlerken bu kaydı başka biri değiştirdi",
  },
  too_large: {
    status: 413,
    en: ({ megabytes }) => `Too large: the limit is ${megabytes} MB`,
    tr: ({ megabytes }) => `Çok büyük: sınır ${megabytes} MB`,
  },
  too_many_requests: {
    status: 429,
    en: "Too many attempts. Wait a few minutes and try again.",
    tr: "Çok fazla deneme yapıldı. Birkaç dakika sonra yeniden deneyin.",
  },
  server_fault: {
    status: 500,
    en: "Something went wrong on the server. Try again.",
    tr: "Sunucuda bir sorun oluştu. Yeniden deneyin.",
  },
  unreachable: { status: 503, en: "Cannot reach server", tr: "Sunucuya ulaşılamıyor" },
};
