import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';

/** Sends `requestCount` requests at once and returns the number of replies with each status. */
export async function countStatuses(requestCount, sendRequest) {
  return countBy(await Promise.all(times(requestCount, sendRequest)), 'status');
}
