import { type Kysely, sql } from 'kysely';

// A foreign key cascades with one statement per trip, and this trigger with one per table. Every
// writer of these tables holds the trip's lock, so no row can be inserted after the trigger.
const tripCascade = sql`
  ALTER TABLE offers DROP CONSTRAINT offers_trip_id_fkey;
  ALTER TABLE trip_routes DROP CONSTRAINT trip_routes_trip_id_fkey;
  ALTER TABLE messages DROP CONSTRAINT messages_trip_id_fkey;
  ALTER TABLE ratings DROP CONSTRAINT ratings_trip_id_fkey;
  ALTER TABLE photos DROP CONSTRAINT photos_trip_id_fkey;

  CREATE FUNCTION delete_trip_dependents() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    DELETE FROM offers WHERE trip_id = ANY (ARRAY(SELECT id FROM deleted_trips));
    DELETE FROM trip_routes WHERE trip_id = ANY (ARRAY(SELECT id FROM deleted_trips));
    DELETE FROM messages WHERE trip_id = ANY (ARRAY(SELECT id FROM deleted_trips));
    DELETE FROM ratings WHERE trip_id = ANY (ARRAY(SELECT id FROM deleted_trips));
    DELETE FROM photos WHERE trip_id = ANY (ARRAY(SELECT id FROM deleted_trips));
    RETURN NULL;
  END $$;

  CREATE TRIGGER delete_trip_dependents AFTER DELETE ON trips
    REFERENCING OLD TABLE AS deleted_trips EXECUTE FUNCTION delete_trip_dependents();
`;

// A succeeded charge reaches its user through its trip, so account deletion need not rewrite it.
const anonymousCharges = sql`
  UPDATE charges SET user_id = NULL WHERE status = 'succeeded';
  ALTER TABLE charges ADD CONSTRAINT charges_no_user_after_success
    CHECK (status <> 'succeeded' OR user_id IS NULL);
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await tripCascade.execute(db);
  await anonymousCharges.execute(db);
}
