import { randomUUID } from 'node:crypto';
import type { Plot } from '@ritumitra/domain';
import type { ApiClient } from '../apiClient';

/** Gives `farmer` one question in each state. */
export async function createDemoQuestions(
  farmer: ApiClient,
  expert: ApiClient,
  cottonPlot: Plot,
): Promise<void> {
  async function askQuestion(text: string): Promise<string> {
    const id = randomUUID();
    const subject = { cropId: 'cotton', plotId: cottonPlot.id };
    await farmer.request('POST', '/questions', { id, text, ...subject });
    return id;
  }

  async function answerQuestion(id: string, text: string): Promise<void> {
    await expert.request('POST', `/questions/${id}/claim`);
    await expert.request('POST', `/questions/${id}/messages`, { id: randomUUID(), text });
  }

  const closedId = await askQuestion('How do I store the picked cotton?');
  await answerQuestion(
    closedId,
    'Dry it on a clean sheet, then keep it in a dry room, off the floor.',
  );
  await farmer.request('POST', `/questions/${closedId}/close`);

  await askQuestion('Flower buds are dropping. What should I do?');

  const claimedId = await askQuestion('There are brown spots under the leaves.');
  await expert.request('POST', `/questions/${claimedId}/claim`);

  const answeredId = await askQuestion('Why are the leaves turning red?');
  await answerQuestion(
    answeredId,
    'It is likely low magnesium. Spray 10 g of magnesium sulphate per litre of water.',
  );
}
