export type SettingsParams = {
  Plan: undefined;
};
