import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Joins the first three letters of every two words, in alphabetical order.
    CREATE FUNCTION get_word_pairs(words text[]) RETURNS text[]
    LANGUAGE plpgsql IMMUTABLE STRICT AS $$
    DECLARE
      word text;
      stem text COLLATE "C";
      earlier_stem text COLLATE "C";
      earlier_stems text[] := '{}';
      pairs text[] := '{}';
    BEGIN
      FOREACH word IN ARRAY words LOOP
        stem := left(word, 3);
        CONTINUE WHEN length(stem) < 3 OR stem = ANY (earlier_stems);
        FOREACH earlier_stem IN ARRAY earlier_stems LOOP
          pairs := array_append(pairs, least(stem, earlier_stem) || greatest(stem, earlier_stem));
        END LOOP;
        earlier_stems := array_append(earlier_stems, stem);
      END LOOP;
      RETURN pairs;
    END $$;

    DROP INDEX places_search_index;
    -- GIN tests the columns in this order. A search has many cell keys, so they come last.
    CREATE INDEX places_search_index ON places USING gin (
      get_word_pairs(name_words), get_prefixes(name_words), activities, (ARRAY[land_type]),
      get_cell_keys(lat, lon)
    ) WHERE deleted_at IS NULL;
    ANALYZE places;
  `.execute(db);
}
