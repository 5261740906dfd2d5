/** The counts are read after every saved photo, so triggers keep them instead of a scan. */
export const SAVE_COUNTS_SCHEMA = `
  CREATE TABLE save_counts (state TEXT PRIMARY KEY, photo_count INTEGER NOT NULL) WITHOUT ROWID;
  INSERT INTO save_counts SELECT state, count(*) FROM save_queue GROUP BY state;

  CREATE TRIGGER count_inserted_save AFTER INSERT ON save_queue
  BEGIN ${buildCountUpdate('NEW.state', 1)} END;

  CREATE TRIGGER count_updated_save AFTER UPDATE OF state ON save_queue
  BEGIN ${buildCountUpdate('OLD.state', -1)} ${buildCountUpdate('NEW.state', 1)} END;

  CREATE TRIGGER count_deleted_save AFTER DELETE ON save_queue
  BEGIN ${buildCountUpdate('OLD.state', -1)} END;
`;

function buildCountUpdate(stateSql: string, increment: number): string {
  return `
    INSERT INTO save_counts VALUES (${stateSql}, ${increment})
    ON CONFLICT DO UPDATE SET photo_count = photo_count + excluded.photo_count;
  `;
}
