import { registerApp } from '@ritumitra/frontend/src/app/registerApp';
import { enableScreens } from 'react-native-screens';
import { createDevServices } from './src/createDevServices';
import { IncomingMessageBanner } from './src/incomingMessages/IncomingMessageBanner';

// The default on a phone. Without it, a browser keeps the tabs that are not shown focusable.
enableScreens();

registerApp(createDevServices(), <IncomingMessageBanner />);
