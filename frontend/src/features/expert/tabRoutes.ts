export type ExpertTabRoutes = {
  Queue: undefined;
  Assignments: undefined;
  ExpertSettings: undefined;
};
