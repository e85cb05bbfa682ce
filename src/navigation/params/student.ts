export type StudentParams = {
  Join: { code?: string } | undefined;
};
