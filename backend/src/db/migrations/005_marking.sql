CREATE TABLE answer_keys (
  institution_id uuid NOT NULL,
  id uuid NOT NULL,
  exam_id uuid NOT NULL,
  name text COLLATE name_order NOT NULL,
  questions jsonb NOT NULL CHECK (jsonb_array_length(questions) BETWEEN 1 AND 120),
  version integer NOT NULL,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, exam_id) REFERENCES exams ON DELETE CASCADE
);
CREATE INDEX ON answer_keys (exam_id);

CREATE TABLE key_classes (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  key_id uuid NOT NULL,
  class_id uuid NOT NULL,
  position integer NOT NULL,
  PRIMARY KEY (institution_id, key_id, class_id),
  FOREIGN KEY (institution_id, key_id) REFERENCES answer_keys ON DELETE CASCADE,
  FOREIGN KEY (institution_id, class_id) REFERENCES classes
);
CREATE INDEX ON key_classes (class_id);

CREATE TABLE key_subjects (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  key_id uuid NOT NULL,
  subject_id uuid NOT NULL,
  position integer NOT NULL,
  PRIMARY KEY (institution_id, key_id, subject_id),
  FOREIGN KEY (institution_id, key_id) REFERENCES answer_keys ON DELETE CASCADE,
  FOREIGN KEY (institution_id, subject_id) REFERENCES subjects
);
CREATE INDEX ON key_subjects (subject_id);

CREATE TABLE key_outcomes (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  key_id uuid NOT NULL,
  outcome_id uuid NOT NULL,
  position integer NOT NULL,
  PRIMARY KEY (institution_id, key_id, outcome_id),
  FOREIGN KEY (institution_id, key_id) REFERENCES answer_keys ON DELETE CASCADE,
  FOREIGN KEY (institution_id, outcome_id) REFERENCES outcomes
);
CREATE INDEX ON key_outcomes (outcome_id);

CREATE TABLE results (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  id uuid NOT NULL,
  exam_id uuid NOT NULL,
  student_id uuid NOT NULL,
  -- The class that the student sat the exam in.
  class_id uuid NOT NULL,
  paper_id uuid NOT NULL,
  -- Null if the exam had no session for the student.
  session_id uuid,
  -- Empty for a result that is a total alone.
  answers jsonb NOT NULL,
  score numeric NOT NULL CHECK (score >= 0),
  source text NOT NULL CHECK (source IN ('scan', 'manual')),
  needs_review boolean NOT NULL,
  entered_by uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  write_digests text[] NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (institution_id, id),
  UNIQUE (institution_id, exam_id, student_id),
  FOREIGN KEY (institution_id, exam_id) REFERENCES exams ON DELETE CASCADE,
  FOREIGN KEY (institution_id, student_id) REFERENCES students,
  FOREIGN KEY (institution_id, class_id) REFERENCES classes,
  FOREIGN KEY (institution_id, paper_id) REFERENCES answer_keys,
  FOREIGN KEY (institution_id, session_id, student_id) REFERENCES roster_entries,
  FOREIGN KEY (institution_id, entered_by) REFERENCES users
);
CREATE INDEX ON results (student_id, session_id);
CREATE INDEX ON results (class_id, exam_id);
CREATE INDEX ON results (paper_id);
CREATE INDEX ON results (entered_by);

-- What a student's result held before it was replaced or removed.
CREATE TABLE earlier_results (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  id uuid NOT NULL,
  exam_id uuid NOT NULL,
  student_id uuid NOT NULL,
  position integer NOT NULL,
  answers jsonb NOT NULL,
  score numeric NOT NULL,
  source text NOT NULL,
  entered_by uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  changed_by uuid NOT NULL,
  changed_at timestamptz NOT NULL,
  change text NOT NULL CHECK (change IN ('replaced', 'removed')),
  version integer NOT NULL,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, exam_id) REFERENCES exams ON DELETE CASCADE,
  FOREIGN KEY (institution_id, student_id) REFERENCES students ON DELETE CASCADE,
  FOREIGN KEY (institution_id, entered_by) REFERENCES users,
  FOREIGN KEY (institution_id, changed_by) REFERENCES users
);
CREATE INDEX ON earlier_results (exam_id);
CREATE INDEX ON earlier_results (student_id);
CREATE INDEX ON earlier_results (entered_by);
CREATE INDEX ON earlier_results (changed_by);

-- Reports read these sums in place of the results. Their points are in the whole units of
-- shared/src/scoring.js, which a double adds exactly, and faster than a bigint or a numeric.
CREATE TABLE class_tallies (
  institution_id uuid NOT NULL,
  exam_id uuid NOT NULL,
  class_id uuid NOT NULL,
  paper_id uuid NOT NULL,
  result_count integer NOT NULL CHECK (result_count > 0),
  score_sum double precision NOT NULL,
  paper_total double precision NOT NULL,
  PRIMARY KEY (institution_id, exam_id, class_id),
  FOREIGN KEY (institution_id, exam_id) REFERENCES exams ON DELETE CASCADE
);
CREATE INDEX ON class_tallies (class_id);

CREATE TABLE outcome_tallies (
  institution_id uuid NOT NULL,
  exam_id uuid NOT NULL,
  class_id uuid NOT NULL,
  -- Null for the questions that have none.
  subject_id uuid,
  outcome_id uuid,
  earned double precision NOT NULL,
  possible double precision NOT NULL,
  FOREIGN KEY (institution_id, exam_id, class_id) REFERENCES class_tallies ON DELETE CASCADE
);
CREATE INDEX ON outcome_tallies (exam_id, class_id);
CREATE INDEX ON outcome_tallies (institution_id, class_id, outcome_id);

-- True while a result refers to the entry, so that a report finds a year's absentees
-- without checking every entry against the results.
ALTER TABLE roster_entries ADD COLUMN marked boolean;
CREATE INDEX ON roster_entries (institution_id, session_id, class_id)
  INCLUDE (student_id, attendance) WHERE marked IS NOT TRUE;

CREATE FUNCTION flag_marked_entry() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  result results := CASE TG_OP WHEN 'INSERT' THEN NEW ELSE OLD END;
BEGIN
  UPDATE roster_entries SET marked = (TG_OP = 'INSERT')
  WHERE (institution_id, session_id, student_id)
    = (result.institution_id, result.session_id, result.student_id);
  RETURN NULL;
END
$$;
CREATE TRIGGER flag_marked_entry AFTER INSERT OR DELETE ON results
  FOR EACH ROW EXECUTE FUNCTION flag_marked_entry();
