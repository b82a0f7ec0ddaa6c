import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { createTestServer } from './testServer';

/** Builds a test server with a farmer, an expert and one open question. */
export async function createQuestionServer() {
  const api = await createTestServer();
  const farmer = await api.createUser();
  const expert = await api.createUser('expert');
  const question = (await postQuestion(farmer)).body;
  return { api, farmer, expert, question };
}

export function postQuestion(client, overrides = {}) {
  const text = 'Why are the leaves turning red?';
  return client.post('/questions', { id: randomUUID(), cropId: 'cotton', text, ...overrides });
}

export function postAction(client, question, action) {
  return client.post(`/questions/${question.id}/${action}`);
}

export function postText(client, question, text = 'Likely low magnesium.', id = randomUUID()) {
  return client.post(`/questions/${question.id}/messages`, { id, text });
}

export async function answerQuestion(expert, question) {
  await postAction(expert, question, 'claim');
  return (await postText(expert, question)).body;
}

export async function getThread(client, question) {
  return (await client.get(`/questions/${question.id}`)).body;
}

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

export async function postPhoto(
  client,
  question,
  { id = randomUUID(), bytes, fieldNames = ['id', 'photo'] } = {},
) {
  const values = { id, photo: new Blob([bytes ?? (await createImage().jpeg().toBuffer())]) };
  const form = new FormData();
  for (const name of fieldNames) form.append(name, values[name]);
  return client.post(`/questions/${question.id}/photos`, form);
}

export async function listPhotoFiles(api) {
  const paths = await readdir(api.photoDirectory, { recursive: true });
  return paths.filter((path) => path.endsWith('.jpg'));
}
