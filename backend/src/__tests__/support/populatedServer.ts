import { randomUUID } from 'node:crypto';
import { createSession } from '../..';
import { answerQuestion, postPhoto, postQuestion } from './questions';
import { createActivity, createTask } from './records';
import { createStationFarm, SERIAL } from './stationFarm';

/** Builds a test server on which `owner` has one record of every kind, beside a user of each role. */
export async function createPopulatedServer(serverOptions = {}) {
  const { farmer: owner, admin, ...api } = await createStationFarm(serverOptions);
  const expert = await api.createUser('expert');
  const otherFarmer = await api.createUser();
  // Lets `admin` delete their account.
  await api.createUser('admin');

  await api.postReadings({ soilMoistureVwc: 18 });
  const { stationKey } = (await admin.post(`/admin/stations/${SERIAL}/key`)).body;

  const answeredQuestion = (await postQuestion(owner, { plotId: api.plot.id })).body;
  const photoId = randomUUID();
  await postPhoto(owner, answeredQuestion, { id: photoId });

  const phone = '+919876543210';
  await api.anonymous.post('/auth/request-code', { phone });

  const callers = {
    anonymous: api.anonymous,
    station: api.createClient(stationKey),
    owner,
    otherFarmer,
    expert,
    admin,
  };

  return {
    ...api,
    ...callers,
    answeredQuestion,
    photoId,
    message: await answerQuestion(expert, answeredQuestion),
    openQuestion: (await postQuestion(owner)).body,
    alert: (await api.listAlerts())[0],
    task: await createTask(owner, api.plot.id),
    activity: await createActivity(owner, api.plot.id),
    unusedCrop: (await admin.get('/admin/crops/maize')).body,
    pendingSignIn: { phone, code: api.smsSender.findLatestCode(phone) },

    /** Returns the caller's client. A user gets a new session, which no earlier sign-out ended. */
    async createCallerClient(callerName) {
      const { user } = callers[callerName];
      if (!user) return callers[callerName];
      return api.createClient(await createSession(api.database, user.id, api.clock.now()));
    },
  };
}
