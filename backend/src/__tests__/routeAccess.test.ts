import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createActivity, createPlot, createTask, listItems } from './support';
import { createPopulatedServer } from './support/populatedServer';
import { postQuestion, postText } from './support/questions';
import {
  buildRouteTable,
  CALLER_NAMES,
  REFUSALS_BY_AUDIENCE,
  sendEveryRequest,
} from './support/routeTable';

describe('the route table', () => {
  it('has an entry for each route of the OpenAPI document', async () => {
    const api = await createPopulatedServer();
    const documentedRoutes = Object.entries(api.server.swagger().paths).flatMap(
      ([path, operations]) =>
        Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
    );
    const tableRoutes = buildRouteTable(api).map(({ route }) => route);
    expect(tableRoutes.sort()).toEqual(documentedRoutes.sort());
  });
});

describe('every route', () => {
  it.each(CALLER_NAMES)('admits %s only within its audience', async (callerName) => {
    const api = await createPopulatedServer({ editsCatalog: callerName === 'admin' });
    for (const { route, audience, response } of await sendEveryRequest(api, callerName)) {
      const refusalStatus = REFUSALS_BY_AUDIENCE[audience][callerName];
      const expectedStatuses = refusalStatus ? [refusalStatus] : [200, 204];
      expect
        .soft(response.status, `${route}: ${response.body.message}`)
        .toBeOneOf(expectedStatuses);
    }
  });
});

describe('another farmer', () => {
  it("reads none of the owner's records on any route", async () => {
    const api = await createPopulatedServer();
    const responses = (await sendEveryRequest(api, 'otherFarmer')).map(({ response }) => response);
    const acceptedResponses = responses.filter(({ status }) => status === 200);
    const ownerIds = [api.owner.user, api.farm, api.plot, api.alert, api.answeredQuestion].map(
      ({ id }) => id,
    );
    expect(JSON.stringify(acceptedResponses)).not.toMatch(new RegExp(ownerIds.join('|')));
  });

  it("changes none of the owner's records on any route", async () => {
    const api = await createPopulatedServer();
    const expectedRecords = (await api.owner.get('/sync')).body;
    await sendEveryRequest(api, 'otherFarmer');
    expect((await api.owner.get('/sync')).body).toEqual(expectedRecords);
  });

  it("lists nothing by filtering on the owner's farm or plot", async () => {
    const { otherFarmer, farm, plot } = await createPopulatedServer();
    const urls = [
      `/plots?farmId=${farm.id}`,
      ...['tasks', 'activities', 'alerts'].map((entity) => `/${entity}?plotId=${plot.id}`),
    ];
    const lists = await Promise.all(urls.map((url) => listItems(otherFarmer, url)));
    expect(lists.flat()).toEqual([]);
  });

  it("cannot create a record under the owner's parent", async () => {
    const { otherFarmer, plot, task, activity } = await createPopulatedServer();
    expectNotFound([
      await otherFarmer.put(`/plots/${randomUUID()}`, plot),
      await otherFarmer.put(`/tasks/${randomUUID()}`, task),
      await otherFarmer.put(`/activities/${randomUUID()}`, activity),
      await postQuestion(otherFarmer, { plotId: plot.id }),
    ]);
  });

  it("cannot move a record under the owner's parent", async () => {
    const { otherFarmer, plot, task, activity } = await createPopulatedServer();
    const ownPlot = await createPlot(otherFarmer);
    const ownTask = await createTask(otherFarmer, ownPlot.id);
    const ownActivity = await createActivity(otherFarmer, ownPlot.id);
    expectNotFound([
      await otherFarmer.put(`/plots/${ownPlot.id}`, { ...ownPlot, farmId: plot.farmId }),
      await otherFarmer.put(`/tasks/${ownTask.id}`, { ...ownTask, plotId: task.plotId }),
      await otherFarmer.put(`/activities/${ownActivity.id}`, {
        ...ownActivity,
        plotId: activity.plotId,
      }),
    ]);
  });

  it("cannot reuse the id of the owner's record under their own parent", async () => {
    const { otherFarmer, plot, task, activity, ...api } = await createPopulatedServer();
    const { id: plotId, farmId } = await createPlot(otherFarmer);
    const ownQuestion = (await postQuestion(otherFarmer)).body;
    expectNotFound([
      await otherFarmer.put(`/plots/${plot.id}`, { ...plot, farmId }),
      await otherFarmer.put(`/tasks/${task.id}`, { ...task, plotId }),
      await otherFarmer.put(`/activities/${activity.id}`, { ...activity, plotId }),
      await postQuestion(otherFarmer, { id: api.openQuestion.id }),
      await postText(otherFarmer, ownQuestion, 'Any news?', api.message.id),
      await otherFarmer.get(`/questions/${ownQuestion.id}/photos/${api.photoId}`),
    ]);
  });
});

function expectNotFound(responses) {
  expect(responses.map(({ status }) => status)).toEqual(responses.map(() => 404));
}
