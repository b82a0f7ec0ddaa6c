import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { fillField, getScreen, pressButton, selectOption, selectTab } from '../support/appActions';
import { createUserWithProfile, listItems } from '../support/testData';
import { test } from './fixtures';

async function askQuestion(page: Page, text: string): Promise<void> {
  await selectTab(page, 'Advice');
  await pressButton(page, 'Ask a question');
  await selectOption(page, 'Cotton');
  await fillField(page, 'Your question', text);
  await pressButton(page, 'Send question');
}

test("9. an expert's reply notifies the farmer and marks the thread answered", async ({
  api,
  farmer,
  openApp,
}) => {
  const reply = 'It is likely low magnesium.';
  const farmerPage = await openApp(farmer);
  await askQuestion(farmerPage, 'Why are the leaves turning red?');
  await expect(getScreen(farmerPage)).toContainText('Waiting for expert');

  const expertPage = await openApp(await createUserWithProfile(api, 'expert'));
  await pressButton(expertPage, /Why are the leaves turning red/);
  await pressButton(expertPage, 'Claim question');
  await fillField(expertPage, 'Write your reply', reply);
  await pressButton(expertPage, 'Send');

  await expect(farmerPage.getByRole('status')).toContainText(reply);
  await expect(getScreen(farmerPage)).toContainText('Answered');
  await expect(getScreen(farmerPage)).toContainText(reply);
});

test('10. a sixth open question is blocked with an explanation', async ({ farmer, openApp }) => {
  for (const questionNumber of [1, 2, 3, 4, 5]) {
    const text = `Open question number ${questionNumber}`;
    await farmer.request('POST', '/questions', { id: randomUUID(), cropId: 'cotton', text });
  }
  const page = await openApp(farmer);

  await askQuestion(page, 'When should I pick the cotton?');

  await expect(page.getByRole('alert').last()).toContainText('You already have 5 open questions');
  await expect(page.getByRole('textbox')).toHaveValue('When should I pick the cotton?');
  expect(await listItems(farmer, '/questions')).toHaveLength(5);
});
