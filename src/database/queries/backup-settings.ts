import { selectJsonRows, type SqlExecutor } from '../database';

/** The `backup_items` view reads `isEnabled` and `albumIds` from the stored JSON. */
export interface BackupSettings {
  isEnabled: boolean;
  isPaused: boolean;
  albumIds: readonly string[];
  wifiOnly: boolean;
  chargingOnly: boolean;
}

const DEFAULT_BACKUP_SETTINGS: BackupSettings = {
  isEnabled: false,
  isPaused: false,
  albumIds: [],
  wifiOnly: true,
  chargingOnly: false,
};

export async function selectBackupSettings(database: SqlExecutor): Promise<BackupSettings> {
  const [savedSettings] = await selectJsonRows<Partial<BackupSettings>>(
    database,
    'SELECT settings_json AS json FROM backup_settings',
  );
  return { ...DEFAULT_BACKUP_SETTINGS, ...savedSettings };
}

/** Resolves to all the settings. */
export async function updateBackupSettings(
  database: SqlExecutor,
  changes: Partial<BackupSettings>,
): Promise<BackupSettings> {
  await database.runStatement(
    `INSERT INTO backup_settings (id, settings_json) VALUES (1, ?1)
     ON CONFLICT DO UPDATE SET settings_json = json_patch(settings_json, ?1)`,
    [JSON.stringify(changes)],
  );
  return selectBackupSettings(database);
}
