export const accountErrors = {
  unknown_institution: {
    status: 404,
    en: "No institution has this code",
    tr: "Bu koda sahip bir kurum yok",
  },
  unknown_administrator: {
    status: 404,
    en: ({ username }) => `This institution has no administrator called ${username}`,
    tr: ({ username }) => `Bu kurumda ${username} adlı bir yönetici yok`,
  },
  institution_code_taken: {
    status: 409,
    en: ({ code }) => `The code ${code} is already in use`,
    tr: ({ code }) => `${code} kodu zaten kullanılıyor`,
  },
  institution_code_format: {
    status: 400,
    en: "Use letters A to Z, digits and hyphens",
    tr: "A–Z harflerini, rakam ve kısa çizgi kullanın",
  },
  unknown_time_zone: {
    status: 400,
    en: "Use a time zone name such as Europe/Istanbul",
    tr: "Europe/Istanbul gibi bir saat dilimi adı kullanın",
  },
  bad_sign_in_link: {
    status: 400,
    en: "This sign-in link is not valid or has expired. Go back to the app and try again.",
    tr: "Bu giriş bağlantısı geçersiz veya süresi dolmuş. Uygulamaya dönüp yeniden deneyin.",
  },
  sign_in_refused: {
    status: 401,
    en: "Sign-in was refused. Try again.",
    tr: "Giriş reddedildi. Yeniden deneyin.",
  },
  wrong_credentials: {
    status: 401,
    en: "Wrong username or password",
    tr: "Kullanıcı adı veya parola yanlış",
  },
  temporary_password_expired: {
    status: 401,
    en: "This temporary password has expired. Ask your administrator for a new one.",
    tr: "Bu geçici parolanın süresi dolmuş. Yöneticinizden yenisini isteyin.",
  },
  account_inactive: {
    status: 403,
    en: "This account is deactivated. Contact your administrator.",
    tr: "Bu hesap devre dışı. Yöneticinize başvurun.",
  },
  wrong_password: {
    status: 400,
    en: "Your current password is not right",
    tr: "Geçerli parolanız doğru değil",
  },
  passwords_differ: {
    status: 400,
    en: "The two passwords are not the same",
    tr: "İki parola aynı değil",
  },
  password_unchanged: {
    status: 400,
    en: "Choose a password that differs from the old one",
    tr: "Eskisinden farklı bir parola seçin",
  },
  username_format: {
    status: 400,
    en: "Use letters a to z, digits and . _ - @",
    tr: "a–z harflerini, rakamları ve . _ - @ işaretlerini kullanın",
  },
  username_taken: {
    status: 409,
    en: ({ username }) => `The username ${username} is already in use`,
    tr: ({ username }) => `${username} kullanıcı adı zaten kullanılıyor`,
  },
  own_password_reset: {
    status: 409,
    en: "You cannot reset your own password. Change it from your account instead.",
    tr: "Kendi parolanızı sıfırlayamazsınız. Hesabınızdan değiştirin.",
  },
  last_administrator: {
    status: 409,
    en: "The institution needs at least one active administrator",
    tr: "Kurumda en az bir etkin yönetici olmalıdır",
  },
};
