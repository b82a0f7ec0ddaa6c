import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundScheduler } from '../push/pushChannel';

const TASK_NAME = 'poll-notifications';

/** The shortest interval that Android allows. Both systems may run the task much less often. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundScheduler: BackgroundScheduler = {
  defineTask(task) {
    defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  start: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  stop: () => unregisterTaskAsync(TASK_NAME),
};
