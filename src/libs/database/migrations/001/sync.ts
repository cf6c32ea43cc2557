export default `
  -- The copy of each record last seen on the server. \`blobs\` lists the large values that it keeps in chunks.
  CREATE TABLE sync_bases (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    rev INTEGER NOT NULL,
    stamps TEXT NOT NULL,
    seen TEXT NOT NULL,
    parent_id TEXT,
    blobs TEXT,
    synced_at REAL,
    PRIMARY KEY (type, id)
  ) WITHOUT ROWID;
  CREATE INDEX sync_bases_with_blobs ON sync_bases (blobs) WHERE blobs IS NOT NULL;

  -- Documents that lie behind the cursor and must be read again.
  CREATE TABLE sync_wanted (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    unreadable INTEGER NOT NULL,
    PRIMARY KEY (type, id)
  ) WITHOUT ROWID;

  -- The files and large values that the server holds in chunks.
  CREATE TABLE sync_blobs (
    key TEXT PRIMARY KEY,
    chunks INTEGER NOT NULL,
    whole INTEGER NOT NULL,
    unused_since REAL
  ) WITHOUT ROWID;

  -- The server's time up to which each collection has been read.
  CREATE TABLE sync_cursors (collection TEXT PRIMARY KEY, synced_at REAL NOT NULL) WITHOUT ROWID;

  CREATE INDEX tombstones ON records (id, type) WHERE data IS NULL AND type != 'versions';

  -- A version's id is its note's id, a full stop, and then the stamp of its text, whose time has ten digits.
  CREATE INDEX versions_in_order ON records (parent_id, substr(id, length(parent_id) + 2, 10), data ->> 'createdAt', id)
    WHERE type = 'versions';
`;
