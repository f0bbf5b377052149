import { type Kysely, sql } from 'kysely';

// The grid functions are the SQL counterparts of src/modules/places/grid.ts.
const searchIndexes = sql`
  CREATE FUNCTION get_cell_x(lon double precision, level integer) RETURNS integer IMMUTABLE
  RETURN least(floor((lon + 180) / 360 * (1 << level))::integer, (1 << level) - 1);

  CREATE FUNCTION get_cell_y(lat double precision, level integer) RETURNS integer IMMUTABLE
  RETURN floor((lat + 90) / 360 * (1 << level))::integer;

  CREATE FUNCTION get_cell_key(level integer, x integer, y integer) RETURNS integer IMMUTABLE
  RETURN (1 << (2 * level)) + (y << level) + x;

  CREATE FUNCTION get_cell_keys(lat double precision, lon double precision) RETURNS integer[]
  LANGUAGE plpgsql IMMUTABLE STRICT SET search_path FROM CURRENT AS $$
  DECLARE
    max_level CONSTANT integer := 13;
    x integer := get_cell_x(lon, max_level);
    y integer := get_cell_y(lat, max_level);
    cell_keys integer[];
  BEGIN
    FOR level IN 1..max_level BY 2 LOOP
      cell_keys[(level + 1) / 2] :=
        get_cell_key(level, x >> (max_level - level), y >> (max_level - level));
    END LOOP;
    RETURN cell_keys;
  END $$;

  CREATE FUNCTION get_prefixes(words text[]) RETURNS text[]
  LANGUAGE plpgsql IMMUTABLE STRICT AS $$
  DECLARE
    word text;
    prefixes text[] := '{}';
  BEGIN
    FOREACH word IN ARRAY words LOOP
      FOR prefix_length IN 1..length(word) LOOP
        prefixes := array_append(prefixes, left(word, prefix_length));
      END LOOP;
    END LOOP;
    RETURN prefixes;
  END $$;

  -- GIN tests the columns in this order. A search has many cell keys, so they come last.
  CREATE INDEX places_search_index ON places
    USING gin (get_prefixes(name_words), activities, (ARRAY[land_type]), get_cell_keys(lat, lon))
    WHERE deleted_at IS NULL;
  CREATE INDEX places_sample_index ON places
    USING gin (get_prefixes(name_words), activities, (ARRAY[land_type]))
    WITH (fastupdate = off) WHERE deleted_at IS NULL AND id / 32 % 64 = 0;
  CREATE INDEX land_units_search_index ON land_units USING gin (get_prefixes(name_words))
    WITH (fastupdate = off) WHERE deleted_at IS NULL;
`;

const countTables = sql`
  -- A facet is one combination of the values that places are filtered by.
  CREATE TABLE place_facets (
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    activities text[] NOT NULL,
    land_type text NOT NULL,
    UNIQUE (activities, land_type)
  );

  -- facet_id 0 is the total of all facets. Where place_count is 1, place_id_sum is that place's ID.
  CREATE TABLE place_cell_counts (
    level integer NOT NULL,
    x integer NOT NULL,
    y integer NOT NULL,
    facet_id integer NOT NULL,
    place_count integer NOT NULL,
    place_id_sum bigint NOT NULL,
    lat_sum double precision NOT NULL,
    lon_sum double precision NOT NULL,
    PRIMARY KEY (level, x, y, facet_id)
  );
  CREATE INDEX place_cell_counts_total_index ON place_cell_counts (place_count)
    INCLUDE (level, x, y) WHERE facet_id = 0;

  -- prefix_count counts the name words that start with prefix, and word_count those that equal it.
  CREATE TABLE place_prefix_counts (
    prefix text COLLATE "C" PRIMARY KEY,
    prefix_count integer NOT NULL,
    word_count integer NOT NULL
  );
`;

const countTriggers = sql`
  -- Adds changed_places to the count tables, or subtracts them when the argument is -1.
  CREATE FUNCTION update_place_counts() RETURNS trigger LANGUAGE plpgsql SET work_mem = '128MB' AS $$
  DECLARE
    max_level CONSTANT integer := 13;
    sign CONSTANT integer := TG_ARGV[0];
  BEGIN
    INSERT INTO place_facets (activities, land_type)
    SELECT DISTINCT activities, coalesce(land_type, 'none') FROM changed_places
    ON CONFLICT DO NOTHING;

    WITH RECURSIVE counts (level, x, y, facet_id, place_count, place_id_sum, lat_sum, lon_sum) AS (
      SELECT max_level, get_cell_x(lon, max_level), get_cell_y(lat, max_level), coalesce(facet.id, 0),
        count(*)::integer, sum(place.id)::bigint, sum(lat), sum(lon)
      FROM changed_places AS place
      JOIN place_facets AS facet
        ON (facet.activities, facet.land_type) = (place.activities, coalesce(place.land_type, 'none'))
      WHERE deleted_at IS NULL
      GROUP BY 2, 3, ROLLUP (facet.id)
      UNION ALL
      SELECT level - 1, x / 2, y / 2, facet_id,
        sum(place_count)::integer, sum(place_id_sum)::bigint, sum(lat_sum), sum(lon_sum)
      FROM (SELECT * FROM counts WHERE level > 0) AS children
      GROUP BY 2, 3, 4, 1
    )
    INSERT INTO place_cell_counts AS stored
    SELECT level, x, y, facet_id,
      sign * place_count, sign * place_id_sum, sign * lat_sum, sign * lon_sum
    FROM counts
    ORDER BY x, y
    ON CONFLICT (level, x, y, facet_id) DO UPDATE SET
      place_count = stored.place_count + excluded.place_count,
      place_id_sum = stored.place_id_sum + excluded.place_id_sum,
      lat_sum = stored.lat_sum + excluded.lat_sum,
      lon_sum = stored.lon_sum + excluded.lon_sum;

    WITH words AS (
      SELECT word, count(*) AS word_count
      FROM changed_places, unnest(name_words) AS word
      WHERE deleted_at IS NULL
      GROUP BY word
    )
    INSERT INTO place_prefix_counts AS stored
    SELECT prefix, sign * sum(word_count),
      sign * coalesce(sum(word_count) FILTER (WHERE prefix = word), 0)
    FROM words, unnest(get_prefixes(ARRAY[word])) AS prefix
    GROUP BY prefix
    ON CONFLICT (prefix) DO UPDATE SET
      prefix_count = stored.prefix_count + excluded.prefix_count,
      word_count = stored.word_count + excluded.word_count;

    -- Every search reads the whole pending list of a GIN index, so leave it empty.
    PERFORM gin_clean_pending_list('places_search_index');
    RETURN NULL;
  END $$;

  CREATE TRIGGER add_inserted_places AFTER INSERT ON places
    REFERENCING NEW TABLE AS changed_places EXECUTE FUNCTION update_place_counts('1');
  CREATE TRIGGER add_updated_places AFTER UPDATE ON places
    REFERENCING NEW TABLE AS changed_places EXECUTE FUNCTION update_place_counts('1');
  CREATE TRIGGER subtract_updated_places AFTER UPDATE ON places
    REFERENCING OLD TABLE AS changed_places EXECUTE FUNCTION update_place_counts('-1');
  CREATE TRIGGER subtract_deleted_places AFTER DELETE ON places
    REFERENCING OLD TABLE AS changed_places EXECUTE FUNCTION update_place_counts('-1');
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await searchIndexes.execute(db);
  await countTables.execute(db);
  await countTriggers.execute(db);
}
