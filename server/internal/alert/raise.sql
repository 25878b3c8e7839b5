WITH changed_projects AS (
  -- kind is NULL for a change that merges into an open window but raises no alert.
  SELECT projects.id AS project_id, projects.team_id, projects.owner_id, projects.assignee_id, changes.*
  FROM watches
  JOIN projects ON projects.id = watches.project_id
  JOIN jsonb_to_recordset(@changes) AS changes (
    bed_type text, specialty text, kind text, toggles_acceptance boolean,
    before_diversion text, before_open_beds integer, before_has_specialty boolean,
    after_diversion text, after_open_beds integer, after_has_specialty boolean
  ) USING (bed_type, specialty)
  WHERE watches.hospital_id = @hospitalID
),

-- Materialized, so that no plan searches each member's whole history for these rows.
open_alerts AS MATERIALIZED (
  SELECT id, project_id, user_id, bed_type, specialty FROM alerts WHERE hospital_id = @hospitalID AND created_at > @windowStart
),

-- One row per project and team member. alert_id is the member's alert whose window is still open.
targets AS (
  SELECT changed_projects.*, users.id AS user_id, alerts.id AS alert_id,
         coalesce(alerts.id, gen_random_uuid()) AS id,
         -- False after an edit of the project, when the alert's before state describes another unit.
         (alerts.bed_type, alerts.specialty) = (changed_projects.bed_type, changed_projects.specialty) AS has_same_need,
         users.push_scope = 'all' OR (users.push_scope = 'mine' AND users.id IN (owner_id, assignee_id)) AS is_in_push_scope
  FROM changed_projects
  JOIN users ON users.team_id = changed_projects.team_id
  LEFT JOIN open_alerts alerts ON alerts.project_id = changed_projects.project_id AND alerts.user_id = users.id
),

merged AS (
  UPDATE alerts
  SET kind = coalesce(targets.kind, alerts.kind),
      read = alerts.read AND targets.kind IS NULL,
      bed_type = targets.bed_type,
      specialty = targets.specialty,
      before_diversion = CASE WHEN has_same_need THEN alerts.before_diversion ELSE targets.before_diversion END,
      before_open_beds = CASE WHEN has_same_need THEN alerts.before_open_beds ELSE targets.before_open_beds END,
      before_has_specialty = CASE WHEN has_same_need THEN alerts.before_has_specialty ELSE targets.before_has_specialty END,
      after_diversion = targets.after_diversion,
      after_open_beds = targets.after_open_beds,
      after_has_specialty = targets.after_has_specialty,
      hospital_version = @version,
      updated_at = @now
  FROM targets
  WHERE alerts.id = targets.alert_id
),

raised AS (
  INSERT INTO alerts (id, user_id, hospital_id, project_id, kind, bed_type, specialty,
                      before_diversion, before_open_beds, before_has_specialty,
                      after_diversion, after_open_beds, after_has_specialty, hospital_version, created_at, updated_at)
  SELECT id, user_id, @hospitalID, project_id, kind, bed_type, specialty,
         before_diversion, before_open_beds, before_has_specialty,
         after_diversion, after_open_beds, after_has_specialty, @version, @now, @now
  FROM targets
  WHERE alert_id IS NULL AND kind IS NOT NULL
)

INSERT INTO outbox_entries (kind, subject_id)
SELECT @pushKind, id
FROM targets
WHERE is_in_push_scope
  AND CASE WHEN alert_id IS NULL THEN kind IS NOT NULL ELSE toggles_acceptance END
  AND EXISTS (SELECT FROM sessions WHERE sessions.user_id = targets.user_id AND push_token IS NOT NULL)
