/** Append only: `PRAGMA user_version` is the number of entries that a database has applied. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE saved_places (
     id TEXT PRIMARY KEY NOT NULL,
     kind TEXT NOT NULL,
     name TEXT NOT NULL,
     custom_name TEXT,
     province TEXT NOT NULL,
     region TEXT NOT NULL,
     lat REAL NOT NULL,
     lon REAL NOT NULL,
     elevation_m REAL NOT NULL,
     sort_index INTEGER NOT NULL,
     created_at TEXT NOT NULL
   );
   CREATE TABLE response_cache (
     cache_key TEXT PRIMARY KEY NOT NULL,
     fetched_at TEXT NOT NULL,
     body TEXT NOT NULL
   );`,
  `CREATE TABLE packed_items (
     place_id TEXT NOT NULL,
     date TEXT NOT NULL,
     item TEXT NOT NULL,
     PRIMARY KEY (place_id, date, item)
   );`,
  `CREATE TABLE feedback (
     id TEXT PRIMARY KEY NOT NULL,
     type TEXT NOT NULL,
     message TEXT NOT NULL,
     email TEXT,
     status TEXT NOT NULL,
     failure_count INTEGER NOT NULL,
     created_at TEXT NOT NULL
   );
   CREATE TABLE feedback_draft (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     type TEXT NOT NULL,
     message TEXT NOT NULL,
     email TEXT NOT NULL
   );`,
  `CREATE TABLE plans (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     activity_key TEXT NOT NULL,
     place_id TEXT NOT NULL,
     from_date TEXT NOT NULL,
     to_date TEXT NOT NULL,
     reminder INTEGER NOT NULL,
     verdict TEXT NOT NULL,
     best_start TEXT,
     reminder_at TEXT,
     UNIQUE (place_id, activity_key, from_date, to_date)
   );
   CREATE TRIGGER delete_plans_of_place AFTER DELETE ON saved_places BEGIN
     DELETE FROM plans WHERE place_id = OLD.id;
   END;`,
];
