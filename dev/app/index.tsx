import { registerApp } from '@ritumitra/frontend/src/app/registerApp';
import { createDevServices } from './src/createDevServices';
import { IncomingMessageBanner } from './src/incomingMessages/IncomingMessageBanner';

registerApp(createDevServices(), <IncomingMessageBanner />);
