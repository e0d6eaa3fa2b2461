CREATE TABLE rooms (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  id uuid NOT NULL,
  name text COLLATE name_order NOT NULL,
  rows integer NOT NULL CHECK (rows BETWEEN 1 AND 30),
  cols integer NOT NULL CHECK (cols BETWEEN 1 AND 30),
  blocked_seats text[] NOT NULL,
  archived boolean NOT NULL,
  name_key text NOT NULL,
  search_text text NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (institution_id, id)
);
CREATE UNIQUE INDEX ON rooms (institution_id, name_key) WHERE NOT archived;

CREATE TABLE classes (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  id uuid NOT NULL,
  name text COLLATE name_order NOT NULL,
  grade integer NOT NULL CHECK (grade BETWEEN 1 AND 12),
  archived boolean NOT NULL,
  name_key text NOT NULL,
  search_text text NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (institution_id, id)
);
CREATE UNIQUE INDEX ON classes (institution_id, name_key) WHERE NOT archived;

CREATE TABLE class_teachers (
  institution_id uuid NOT NULL,
  class_id uuid NOT NULL,
  teacher_id uuid NOT NULL,
  position integer NOT NULL,
  PRIMARY KEY (institution_id, class_id, teacher_id),
  FOREIGN KEY (institution_id, class_id) REFERENCES classes ON DELETE CASCADE,
  FOREIGN KEY (institution_id, teacher_id) REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON class_teachers (teacher_id);

CREATE TABLE students (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  id uuid NOT NULL,
  class_id uuid NOT NULL,
  full_name text COLLATE name_order NOT NULL,
  number text NOT NULL,
  needs_front_seat boolean NOT NULL,
  archived boolean NOT NULL,
  search_text text NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, class_id) REFERENCES classes
);
CREATE UNIQUE INDEX ON students (institution_id, number) WHERE NOT archived;
CREATE INDEX ON students (class_id);
CREATE INDEX ON students (institution_id, full_name, id) WHERE NOT archived;

CREATE TABLE subjects (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  id uuid NOT NULL,
  name text COLLATE name_order NOT NULL,
  archived boolean NOT NULL,
  name_key text NOT NULL,
  search_text text NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (institution_id, id)
);
CREATE UNIQUE INDEX ON subjects (institution_id, name_key) WHERE NOT archived;

CREATE TABLE outcomes (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  id uuid NOT NULL,
  subject_id uuid NOT NULL,
  code text COLLATE name_order NOT NULL,
  text text NOT NULL,
  archived boolean NOT NULL,
  search_text text NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, subject_id) REFERENCES subjects
);
CREATE UNIQUE INDEX ON outcomes (institution_id, subject_id, code) WHERE NOT archived;

CREATE TABLE lessons (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  id uuid NOT NULL,
  teacher_id uuid NOT NULL,
  class_id uuid NOT NULL,
  subject_id uuid NOT NULL,
  room_id uuid,
  day integer NOT NULL CHECK (day BETWEEN 0 AND 6),
  start_time text NOT NULL,
  end_time text NOT NULL CHECK (end_time > start_time),
  version integer NOT NULL,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, teacher_id) REFERENCES users,
  FOREIGN KEY (institution_id, class_id) REFERENCES classes,
  FOREIGN KEY (institution_id, subject_id) REFERENCES subjects,
  FOREIGN KEY (institution_id, room_id) REFERENCES rooms
);
CREATE INDEX ON lessons (teacher_id, day);
CREATE INDEX ON lessons (class_id);
CREATE INDEX ON lessons (room_id);
