CREATE TABLE places (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  name TEXT NOT NULL,
  province TEXT NOT NULL,
  region TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  elevation_m INTEGER NOT NULL CHECK (elevation_m BETWEEN -10 AND 4810),
  population INTEGER,
  is_provincial_capital INTEGER NOT NULL,
  landmass TEXT NOT NULL,
  massif TEXT,
  is_road_pass INTEGER NOT NULL
) WITHOUT ROWID;

CREATE INDEX places_by_province ON places (province);
CREATE INDEX provincial_capitals ON places (population) WHERE is_provincial_capital;

-- The search forms of each name. `words` starts with a space, so that LIKE '% x%' matches the start of any word.
CREATE TABLE place_names (
  place_id TEXT NOT NULL REFERENCES places (id),
  compact TEXT NOT NULL,
  words TEXT NOT NULL,
  keywords TEXT NOT NULL,
  is_secondary INTEGER NOT NULL,
  PRIMARY KEY (place_id, compact)
) WITHOUT ROWID;
