export { CascadeDeleteButton } from './components/CascadeDeleteButton';
export { PlotRow } from './components/PlotRow';
export { PlotDetailScreen } from './screens/PlotDetailScreen';
export { PlotFormScreen } from './screens/PlotFormScreen';
