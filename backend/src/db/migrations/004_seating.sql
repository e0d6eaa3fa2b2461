-- Each room as it was when the plan was saved, which keeps a past plan readable after it changes.
CREATE TABLE seating_layouts (
  institution_id uuid NOT NULL,
  session_id uuid NOT NULL,
  room_id uuid NOT NULL,
  rows integer NOT NULL,
  cols integer NOT NULL,
  blocked_seats text[] NOT NULL,
  -- A student's seat goes when they leave the roster, and this count is what shows that one did.
  seated_count integer NOT NULL,
  PRIMARY KEY (institution_id, session_id, room_id),
  FOREIGN KEY (institution_id, session_id) REFERENCES sessions ON DELETE CASCADE,
  FOREIGN KEY (institution_id, room_id) REFERENCES rooms ON DELETE CASCADE
);
CREATE INDEX ON seating_layouts (room_id);

CREATE TABLE seats (
  institution_id uuid NOT NULL,
  session_id uuid NOT NULL,
  student_id uuid NOT NULL,
  room_id uuid NOT NULL,
  "row" integer NOT NULL CHECK ("row" BETWEEN 1 AND 30),
  col integer NOT NULL CHECK (col BETWEEN 1 AND 30),
  pinned boolean NOT NULL,
  PRIMARY KEY (institution_id, student_id, session_id),
  UNIQUE (institution_id, session_id, room_id, "row", col),
  FOREIGN KEY (institution_id, session_id, student_id) REFERENCES roster_entries ON DELETE CASCADE,
  FOREIGN KEY (institution_id, session_id, room_id) REFERENCES seating_layouts ON DELETE CASCADE
);
