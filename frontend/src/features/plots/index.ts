export const PlotDetailScreen = () => null;
export const PlotFormScreen = () => null;
