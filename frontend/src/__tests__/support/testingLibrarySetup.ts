import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// The automatic clean-up first yields to the event loop, where a timer would render outside `act`.
afterEach(() => cleanupAsync());

// The preset's version calls `jest.now`, which fails for a frame that outlives its test file.
global.requestAnimationFrame = (callback) => setTimeout(() => callback(Date.now()));
