export default `
  -- One row for each record. A tombstone has no data.
  CREATE TABLE records (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    parent_id TEXT,
    stamps TEXT NOT NULL,
    data TEXT,
    PRIMARY KEY (type, id)
  );
  CREATE INDEX records_by_parent ON records (parent_id, type) WHERE parent_id IS NOT NULL;

  -- The records and the files that each record refers to.
  CREATE TABLE refs (
    target TEXT NOT NULL,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    is_file INTEGER NOT NULL,
    PRIMARY KEY (target, type, id)
  ) WITHOUT ROWID;

  -- What the server has not had yet. A record changed again takes a new, greater seq.
  CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    UNIQUE (type, id)
  );

  -- What each note's card shows, and what it adds to its board's figures. Derived from the records.
  CREATE TABLE faces (
    id TEXT PRIMARY KEY,
    board_id TEXT NOT NULL,
    deleted_at REAL,
    pinned INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    alarms INTEGER NOT NULL,
    voice_memos INTEGER NOT NULL,
    attachments INTEGER NOT NULL,
    face TEXT NOT NULL
  );
  CREATE INDEX faces_by_board ON faces (board_id, deleted_at, bytes, alarms, voice_memos, attachments);
  CREATE INDEX faces_trashed ON faces (deleted_at) WHERE deleted_at IS NOT NULL;
  CREATE INDEX faces_pinned ON faces (pinned) WHERE pinned = 1;

  -- The notes that are in the Trash neither themselves nor with their board.
  CREATE VIEW live_faces AS
    SELECT * FROM faces
    WHERE deleted_at IS NULL
      AND board_id NOT IN (SELECT id FROM records WHERE type = 'boards' AND data ->> 'deletedAt' IS NOT NULL);

  -- State that belongs to this device and is never synced.
  CREATE TABLE device_state (key TEXT PRIMARY KEY, value TEXT NOT NULL);
`;
