export default `
  -- Each note's folded words, which a search scans. What filters and orders results is repeated from its face, so
  -- that the scan reads this table alone. Names of boards and tags are left out, so that renaming one writes no row.
  CREATE TABLE search_text (
    id TEXT PRIMARY KEY,
    board_id TEXT NOT NULL,
    trashed INTEGER NOT NULL,
    pinned INTEGER NOT NULL,
    locked INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    title TEXT NOT NULL,
    passages TEXT NOT NULL
  );

  CREATE TRIGGER search_text_follows_face AFTER UPDATE ON faces
  WHEN (old.board_id, old.deleted_at, old.pinned) IS NOT (new.board_id, new.deleted_at, new.pinned)
  BEGIN
    UPDATE search_text SET board_id = new.board_id, trashed = new.deleted_at IS NOT NULL, pinned = new.pinned
    WHERE id = new.id;
  END;

  CREATE TRIGGER search_text_goes_with_face AFTER DELETE ON faces
  BEGIN
    DELETE FROM search_text WHERE id = old.id;
  END;

  -- The notes of each tag record, locked and trashed ones too.
  CREATE VIEW tagged AS
    SELECT refs.target AS tag_id, records.parent_id AS note_id
    FROM refs CROSS JOIN records USING (type, id) WHERE refs.type = 'noteTags';
`;
