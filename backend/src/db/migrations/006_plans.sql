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
  -- The plan's own, so that a report finds each gap's lesson in one index look-up.
  class_id uuid NOT NULL,
  date date NOT NULL,
  PRIMARY KEY (institution_id, plan_id, outcome_id),
  FOREIGN KEY (institution_id, plan_id) REFERENCES plans ON DELETE CASCADE,
  FOREIGN KEY (institution_id, outcome_id) REFERENCES outcomes
);
CREATE INDEX ON plan_outcomes (outcome_id, class_id, date);

-- Saving a plan inserts its outcomes afresh, so the copies never go stale.
CREATE FUNCTION copy_plan_columns() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT class_id, date INTO NEW.class_id, NEW.date FROM plans
  WHERE (institution_id, id) = (NEW.institution_id, NEW.plan_id);
  RETURN NEW;
END
$$;
CREATE TRIGGER copy_plan_columns BEFORE INSERT ON plan_outcomes
  FOR EACH ROW EXECUTE FUNCTION copy_plan_columns();
