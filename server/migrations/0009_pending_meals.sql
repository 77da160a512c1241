-- Serves the periodic search for unfinished scans across all players.
CREATE INDEX ON meals (taken_at) WHERE status = 'pending';
