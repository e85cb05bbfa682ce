export type SyncParams = {
  Sync: undefined;
  ConflictLog: undefined;
  Backup: undefined;
  RestoreWorkspace: undefined;
};
