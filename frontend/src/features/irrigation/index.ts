export const PlotIrrigationScreen = () => null;
export const PumpFlowScreen = () => null;
