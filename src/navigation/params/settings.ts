export type SettingsParams = {
  Plan: undefined;
  Privacy: undefined;
};
