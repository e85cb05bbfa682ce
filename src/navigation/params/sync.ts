export type SyncParams = {
  Sync: undefined;
  Backup: undefined;
  RestoreWorkspace: undefined;
};
