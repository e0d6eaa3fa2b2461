import { headed } from "./columns.js";
import { present, storableName } from "./entries.js";

export const NAME_HEADERS = {
  fullName: headed(
    "full name, name surname, name and surname, display name",
    "adı soyadı, ad soyad, ad soyadı, adı ve soyadı, ad ve soyad, isim soyisim",
  ),
  firstName: headed(
    "first name, first names, given name, given names, forename, adı, ad, isim, name",
  ),
  middleName: headed("middle name, ikinci adı, ikinci ad"),
  lastName: headed("last name, surname, family name, soyadı, soyad, soyisim"),
};

/** As much of a name as the row has. */
export const personIn = ({ fullName, firstName, middleName, lastName }) =>
  fullName || [firstName, middleName, lastName].filter(Boolean).join(" ");

/** The row's whole name. Where last names have a column of their own, it needs both halves. */
export function storablePerson(values, schema) {
  const name = storableName("name", personIn(values), schema);
  if (!values.fullName && "lastName" in values) {
    present("firstName", values.firstName);
    present("lastName", values.lastName);
  }
  return name;
}
