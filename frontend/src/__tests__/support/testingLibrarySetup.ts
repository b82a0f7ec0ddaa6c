import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// The automatic clean-up first yields to the event loop, where a timer would render outside `act`.
afterEach(() => cleanupAsync());

// RTK Query's timers outlive the store, and would fire after the test file's environment is gone.
const timers = [];
const setNodeTimeout = global.setTimeout;
global.setTimeout = (...args) => {
  const timer = setNodeTimeout(...args);
  timers.push(timer);
  return timer;
};
afterAll(() => timers.forEach((timer) => clearTimeout(timer)));
