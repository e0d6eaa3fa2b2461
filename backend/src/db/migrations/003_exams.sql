CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE exams (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  id uuid NOT NULL,
  title text COLLATE name_order NOT NULL,
  created_by uuid NOT NULL,
  search_text text NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, created_by) REFERENCES users
);

CREATE TABLE exam_subjects (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  exam_id uuid NOT NULL,
  subject_id uuid NOT NULL,
  position integer NOT NULL,
  PRIMARY KEY (institution_id, exam_id, subject_id),
  FOREIGN KEY (institution_id, exam_id) REFERENCES exams ON DELETE CASCADE,
  FOREIGN KEY (institution_id, subject_id) REFERENCES subjects
);
CREATE INDEX ON exam_subjects (subject_id);

CREATE TABLE exam_classes (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  exam_id uuid NOT NULL,
  class_id uuid NOT NULL,
  position integer NOT NULL,
  PRIMARY KEY (institution_id, exam_id, class_id),
  FOREIGN KEY (institution_id, exam_id) REFERENCES exams ON DELETE CASCADE,
  FOREIGN KEY (institution_id, class_id) REFERENCES classes
);
CREATE INDEX ON exam_classes (class_id);

CREATE TABLE sessions (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  id uuid NOT NULL,
  exam_id uuid NOT NULL,
  start timestamptz NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min BETWEEN 10 AND 300),
  ends_at timestamptz NOT NULL CHECK (ends_at = start + duration_min * interval '1 minute'),
  cancelled boolean NOT NULL,
  exam_mode boolean NOT NULL,
  student_count integer NOT NULL,
  seating_status text NOT NULL CHECK (seating_status IN ('none', 'ready', 'attention')),
  seating_version integer NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, exam_id) REFERENCES exams ON DELETE CASCADE
);
CREATE INDEX ON sessions (institution_id, start, id);
CREATE INDEX ON sessions (exam_id);

CREATE TABLE session_rooms (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  session_id uuid NOT NULL,
  room_id uuid NOT NULL,
  position integer NOT NULL,
  PRIMARY KEY (institution_id, session_id, room_id),
  FOREIGN KEY (institution_id, session_id) REFERENCES sessions ON DELETE CASCADE,
  FOREIGN KEY (institution_id, room_id) REFERENCES rooms
);
CREATE INDEX ON session_rooms (room_id);

CREATE TABLE session_classes (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  session_id uuid NOT NULL,
  class_id uuid NOT NULL,
  position integer NOT NULL,
  PRIMARY KEY (institution_id, session_id, class_id),
  FOREIGN KEY (institution_id, session_id) REFERENCES sessions ON DELETE CASCADE,
  FOREIGN KEY (institution_id, class_id) REFERENCES classes
);
CREATE INDEX ON session_classes (class_id);

CREATE TABLE session_supervisors (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  session_id uuid NOT NULL,
  supervisor_id uuid NOT NULL,
  position integer NOT NULL,
  PRIMARY KEY (institution_id, session_id, supervisor_id),
  FOREIGN KEY (institution_id, session_id) REFERENCES sessions ON DELETE CASCADE,
  FOREIGN KEY (institution_id, supervisor_id) REFERENCES users
);
CREATE INDEX ON session_supervisors (supervisor_id);

CREATE TABLE session_markers (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  session_id uuid NOT NULL,
  marker_id uuid NOT NULL,
  position integer NOT NULL,
  PRIMARY KEY (institution_id, session_id, marker_id),
  FOREIGN KEY (institution_id, session_id) REFERENCES sessions ON DELETE CASCADE,
  FOREIGN KEY (institution_id, marker_id) REFERENCES users
);
CREATE INDEX ON session_markers (marker_id);

CREATE TABLE session_students (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  session_id uuid NOT NULL,
  student_id uuid NOT NULL,
  position integer NOT NULL,
  PRIMARY KEY (institution_id, session_id, student_id),
  FOREIGN KEY (institution_id, session_id) REFERENCES sessions ON DELETE CASCADE,
  FOREIGN KEY (institution_id, student_id) REFERENCES students
);
CREATE INDEX ON session_students (student_id);

CREATE TABLE session_duties (
  institution_id uuid NOT NULL,
  session_id uuid NOT NULL,
  supervisor_id uuid NOT NULL,
  room_id uuid NOT NULL,
  PRIMARY KEY (institution_id, session_id, supervisor_id),
  FOREIGN KEY (institution_id, session_id, supervisor_id) REFERENCES session_supervisors ON DELETE CASCADE,
  FOREIGN KEY (institution_id, session_id, room_id) REFERENCES session_rooms ON DELETE CASCADE
);

-- A row for each room, class and supervisor that a live session holds.
CREATE TABLE bookings (
  institution_id uuid NOT NULL,
  session_id uuid NOT NULL,
  held_id uuid NOT NULL,
  during tstzrange NOT NULL,
  PRIMARY KEY (institution_id, session_id, held_id),
  FOREIGN KEY (institution_id, session_id) REFERENCES sessions ON DELETE CASCADE,
  CONSTRAINT no_double_booking EXCLUDE USING gist (held_id WITH =, during WITH &&)
);

CREATE TABLE roster_entries (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  session_id uuid NOT NULL,
  student_id uuid NOT NULL,
  class_id uuid NOT NULL,
  -- Null until the register is taken.
  attendance text CHECK (attendance IN ('present', 'absent')),
  PRIMARY KEY (institution_id, session_id, student_id),
  FOREIGN KEY (institution_id, session_id) REFERENCES sessions ON DELETE CASCADE,
  FOREIGN KEY (institution_id, student_id) REFERENCES students,
  FOREIGN KEY (institution_id, class_id) REFERENCES classes
);
CREATE INDEX ON roster_entries (student_id);
CREATE INDEX ON roster_entries (class_id);
