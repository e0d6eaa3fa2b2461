import { enGB } from "date-fns/locale/en-GB";
import { tr } from "date-fns/locale/tr";

export const LANGUAGES = ["en", "tr"];

export const DATE_LOCALES = { en: enGB, tr };
