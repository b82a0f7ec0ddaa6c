import { registerApp } from '@ritumitra/frontend/src/app/registerApp';
import { createDevServices } from './src/createDevServices';

registerApp(createDevServices());
