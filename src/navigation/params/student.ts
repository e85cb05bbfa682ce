export type StudentParams = {
  Join: undefined;
};
