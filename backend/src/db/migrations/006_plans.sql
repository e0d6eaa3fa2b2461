CREATE TABLE plans (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  id uuid NOT NULL,
  teacher_id uuid NOT NULL,
  class_id uuid NOT NULL,
  subject_id uuid NOT NULL,
  date date NOT NULL,
  title text COLLATE name_order NOT NULL,
  objectives text NOT NULL,
  activities text NOT NULL,
  write_digests text[] NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, teacher_id) REFERENCES users,
  FOREIGN KEY (institution_id, class_id) REFERENCES classes,
  FOREIGN KEY (institution_id, subject_id) REFERENCES subjects
);
CREATE INDEX ON plans (teacher_id, date);
CREATE INDEX ON plans (class_id, date);
CREATE INDEX ON plans (subject_id);

CREATE TABLE plan_outcomes (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  plan_id uuid NOT NULL,
  outcome_id uuid NOT NULL,
  position integer NOT NULL,
  PRIMARY KEY (institution_id, plan_id, outcome_id),
  FOREIGN KEY (institution_id, plan_id) REFERENCES plans ON DELETE CASCADE,
  FOREIGN KEY (institution_id, outcome_id) REFERENCES outcomes
);
CREATE INDEX ON plan_outcomes (outcome_id);
