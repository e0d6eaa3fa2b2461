/** The colour and icon of each collection, for its tile, cards and headers. */
export const RECORD_LOOKS = {
  users: { kind: "staff", icon: "person" },
  students: { kind: "students", icon: "people" },
  classes: { kind: "classes", icon: "school" },
  rooms: { kind: "rooms", icon: "business" },
  subjects: { kind: "subjects", icon: "book" },
  outcomes: { kind: "subjects", icon: "flag" },
  lessons: { kind: "classes", icon: "time" },
  devices: { kind: "devices", icon: "tv" },
};
