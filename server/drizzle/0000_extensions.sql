-- Trigram indexes serve substring search.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
