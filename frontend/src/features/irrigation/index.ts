export { LitresFigure } from './components/LitresFigure';
export { PictureTile } from './components/PictureTile';
export { formatPumpTime } from './formatPumpTime';
export { useIrrigationStatus } from './hooks/useIrrigationStatus';
export const PlotIrrigationScreen = () => null;
export const PumpFlowScreen = () => null;
