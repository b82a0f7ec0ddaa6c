export { buildMetricsServer } from './metricsServer';
