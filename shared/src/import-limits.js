export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_ROWS = 50_000;
