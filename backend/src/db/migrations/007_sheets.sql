CREATE TABLE sheets (
  institution_id uuid NOT NULL,
  id uuid NOT NULL,
  code text NOT NULL,
  exam_id uuid NOT NULL,
  student_id uuid NOT NULL,
  -- No foreign key: a sheet outlives a deleted paper, so that it can be refused as out of date.
  paper_id uuid NOT NULL,
  layout_version integer NOT NULL,
  -- A letter for each question: c for a choice, and w for a written one.
  pattern text NOT NULL CHECK (pattern ~ '^[cw]+$'),
  version integer NOT NULL,
  PRIMARY KEY (institution_id, id),
  UNIQUE (institution_id, code),
  UNIQUE (institution_id, paper_id, student_id, layout_version, pattern),
  FOREIGN KEY (institution_id, exam_id) REFERENCES exams ON DELETE CASCADE,
  FOREIGN KEY (institution_id, student_id) REFERENCES students ON DELETE CASCADE
);
CREATE INDEX ON sheets (exam_id);
CREATE INDEX ON sheets (student_id);
