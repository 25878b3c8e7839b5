-- This statement takes the strongest lock on hospitals. It is first, so that no lock upgrade can deadlock with a publish.
DROP INDEX hospitals_position_idx;

-- One row per hospital and bed type, holding what a search reads of the hospital, its unit and its outcome counts.
-- Only the triggers below write this table, inside the writer's transaction, so it is never behind.
-- To avoid a deadlock, a statement locks these rows in primary key order.
CREATE TABLE search_entries (
  hospital_id       uuid NOT NULL REFERENCES hospitals ON DELETE CASCADE,
  bed_type          bed_type NOT NULL,
  lat               double precision NOT NULL,
  lng               double precision NOT NULL,
  name              text NOT NULL,
  type              text NOT NULL,
  city              text NOT NULL,
  state             text NOT NULL,
  main_phone        text,
  transfer_phone    text,
  specialties       text[] NOT NULL,
  is_delisted       boolean NOT NULL,
  diversion         diversion NOT NULL,
  diversion_reason  text,
  status_updated_at timestamptz,
  has_unit          boolean NOT NULL DEFAULT false,
  open_beds         integer,
  beds_updated_at   timestamptz,
  accepted_count    integer NOT NULL DEFAULT 0,
  declined_count    integer NOT NULL DEFAULT 0,
  is_searchable     boolean GENERATED ALWAYS AS (NOT is_delisted AND (has_unit OR status_updated_at IS NULL)) STORED,
  PRIMARY KEY (hospital_id, bed_type)
) WITH (fillfactor = 70); -- The free space lets a publish update its rows without writing to the indexes.
CREATE INDEX search_entries_position_idx ON search_entries (bed_type, lat, lng) WHERE is_searchable;

CREATE FUNCTION copy_hospital_to_search_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO search_entries (hospital_id, bed_type, lat, lng, name, type, city, state, main_phone, transfer_phone,
                              specialties, is_delisted, diversion, diversion_reason, status_updated_at)
  SELECT NEW.id, bed_type, NEW.lat, NEW.lng, NEW.name, NEW.type, NEW.city, NEW.state, NEW.main_phone, NEW.transfer_phone,
         NEW.specialties, NEW.is_delisted, NEW.diversion, NEW.diversion_reason, NEW.status_updated_at
  FROM unnest(ARRAY['icu', 'stepDown', 'medSurg', 'pediatric', 'nicu', 'psych', 'burn']) bed_type
  ORDER BY bed_type
  ON CONFLICT (hospital_id, bed_type) DO UPDATE
  SET lat = NEW.lat, lng = NEW.lng, name = NEW.name, type = NEW.type, city = NEW.city, state = NEW.state,
      main_phone = NEW.main_phone, transfer_phone = NEW.transfer_phone, specialties = NEW.specialties,
      is_delisted = NEW.is_delisted, diversion = NEW.diversion, diversion_reason = NEW.diversion_reason,
      status_updated_at = NEW.status_updated_at;
  RETURN NULL;
END
$$;
CREATE TRIGGER copy_hospital_to_search_entries AFTER INSERT OR UPDATE ON hospitals
  FOR EACH ROW EXECUTE FUNCTION copy_hospital_to_search_entries();

-- After a deletion, every field of NEW is NULL. A unit never changes its hospital or bed type.
CREATE FUNCTION copy_unit_to_search_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE search_entries
  SET has_unit = NEW.id IS NOT NULL, open_beds = NEW.open_beds, beds_updated_at = NEW.updated_at
  WHERE hospital_id = coalesce(NEW.hospital_id, OLD.hospital_id) AND bed_type = coalesce(NEW.bed_type, OLD.bed_type);
  RETURN NULL;
END
$$;
CREATE TRIGGER copy_unit_to_search_entries AFTER INSERT OR UPDATE OR DELETE ON units
  FOR EACH ROW EXECUTE FUNCTION copy_unit_to_search_entries();

CREATE FUNCTION copy_outcome_count_to_search_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE search_entries SET accepted_count = NEW.accepted_count, declined_count = NEW.declined_count
  WHERE hospital_id = NEW.hospital_id AND bed_type = NEW.bed_type;
  RETURN NULL;
END
$$;
CREATE TRIGGER copy_outcome_count_to_search_entries AFTER INSERT OR UPDATE ON outcome_counts
  FOR EACH ROW EXECUTE FUNCTION copy_outcome_count_to_search_entries();

-- These updates change nothing; they make the triggers copy the existing rows.
UPDATE hospitals SET version = version;
UPDATE units SET open_beds = open_beds;
UPDATE outcome_counts SET accepted_count = accepted_count;
