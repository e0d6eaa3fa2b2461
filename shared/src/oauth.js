export const OAUTH_CLIENT_ID = "chalkbell";
export const APP_REDIRECT_URI = "chalkbell://sign-in";
