import { registerApp } from './src/app/registerApp';
import { createDeviceServices } from './src/services/device';

registerApp(createDeviceServices());
