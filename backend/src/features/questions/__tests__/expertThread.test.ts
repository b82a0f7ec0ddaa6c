import { beforeEach, describe, expect, it } from 'vitest';
import { createActivity } from '../../../__tests__/support';
import { createStationFarm, SERIAL } from '../../../__tests__/support/stationFarm';
import { answerQuestion, postAction, postQuestion } from '../../../__tests__/support/questions';

let api, expert;

beforeEach(async () => {
  api = await createStationFarm();
  expert = await api.createUser('expert');
  await api.farmer.patch('/me', { district: 'Nashik' });
  await createActivity(api.farmer, api.plot.id, { date: '2026-07-10', type: 'spraying' });
  await createActivity(api.farmer, api.plot.id, { date: '2026-07-14', type: 'weeding' });
  await api.postReadings({ soilMoistureVwc: 18 });
});

async function getExpertThread(plotId) {
  const { body: question } = await postQuestion(api.farmer, { plotId });
  return (await expert.get(`/expert/questions/${question.id}`)).body;
}

async function createAnsweredQuestion() {
  const { body: question } = await postQuestion(api.farmer, { plotId: api.plot.id });
  await answerQuestion(expert, question);
  return question;
}

const getPlot = async (client, { id }) => (await client.get(`/expert/questions/${id}`)).body.plot;

describe('GET /expert/questions/:id', () => {
  it("shows the district and the plot's sowing date, activities, alerts and readings", async () => {
    expect(await getExpertThread(api.plot.id)).toMatchObject({
      district: 'Nashik',
      plot: {
        sowingDate: '2026-07-05',
        activities: [{ type: 'weeding' }, { type: 'spraying' }],
        alerts: expect.arrayContaining([expect.objectContaining({ type: 'irrigation' })]),
        station: { latestReading: { soilMoistureVwc: 18 } },
      },
    });
  });

  it('omits the phone number, the location, costs and the station serial', async () => {
    const json = JSON.stringify(await getExpertThread(api.plot.id));
    const privateTexts = [api.farmer.user.phone.slice(-10), '"lat"', '"cost', SERIAL];
    expect(privateTexts.filter((text) => json.includes(text))).toEqual([]);
  });

  it('still shows the plot to the expert who answered', async () => {
    const question = await createAnsweredQuestion();
    expect(await getPlot(expert, question)).toMatchObject({ sowingDate: '2026-07-05' });
  });

  it("shows no plot with another expert's question", async () => {
    const question = await createAnsweredQuestion();
    expect(await getPlot(await api.createUser('expert'), question)).toBeNull();
  });

  it('shows no plot once the question is closed', async () => {
    const question = await createAnsweredQuestion();
    await postAction(api.farmer, question, 'close');
    expect(await getPlot(expert, question)).toBeNull();
  });

  it('shows no plot that the farmer did not choose', async () => {
    expect(await getExpertThread(null)).toMatchObject({ district: 'Nashik', plot: null });
  });
});
