import { type Kysely, sql } from 'kysely';

const ASSIGNED_STATUSES = sql`('accepted', 'guide_en_route', 'arrived', 'in_progress')`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Matching reads this for hundreds of guides at once, where a lookup in trips is too slow.
    ALTER TABLE guides ADD is_on_trip boolean NOT NULL DEFAULT false;

    CREATE FUNCTION update_guide_on_trip() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
      old_guide_id text := CASE WHEN OLD.status IN ${ASSIGNED_STATUSES} THEN OLD.guide_id END;
      new_guide_id text := CASE WHEN NEW.status IN ${ASSIGNED_STATUSES} THEN NEW.guide_id END;
    BEGIN
      IF old_guide_id IS DISTINCT FROM new_guide_id THEN
        UPDATE guides SET is_on_trip = (id IS NOT DISTINCT FROM new_guide_id)
        WHERE id IN (old_guide_id, new_guide_id);
      END IF;
      RETURN NULL;
    END $$;

    CREATE TRIGGER update_guide_on_trip AFTER INSERT OR UPDATE OF status, guide_id ON trips
      FOR EACH ROW EXECUTE FUNCTION update_guide_on_trip();
    CREATE TRIGGER reset_guide_on_trip AFTER DELETE ON trips
      FOR EACH ROW WHEN (OLD.status IN ${ASSIGNED_STATUSES}) EXECUTE FUNCTION update_guide_on_trip();

    UPDATE guides SET is_on_trip = true
    WHERE id IN (SELECT guide_id FROM trips WHERE status IN ${ASSIGNED_STATUSES});
  `.execute(db);
}
