export const DEMO_CODE = "DEMO";
export const EXPIRED_CODE = "EXPIRED";
export const DEMO_PASSWORD = "chalkbell-demo";

/** Both demo schools have these. */
export const DEMO_LOGINS = [
  { username: "admin", role: "admin", displayName: "Ayşe Demir" },
  { username: "manager", role: "manager", displayName: "Murat Kaya" },
  { username: "teacher", role: "teacher", displayName: "Tuğba Şahin" },
];
