export const ExpertNavigator = () => null;
