export type AdminRoutes = {
  AdminTabs: undefined;
};
