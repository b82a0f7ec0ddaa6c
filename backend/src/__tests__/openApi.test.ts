import { describe, expect, it } from 'vitest';
import { createTestServer } from './support';

async function getDocument() {
  const { anonymous } = await createTestServer();
  return (await anonymous.get('/docs/json')).body;
}

describe('the OpenAPI document', () => {
  it('tags a route with its first path segment', async () => {
    expect((await getDocument()).paths['/farms/{id}/weather'].get.tags).toEqual(['farms']);
  });

  it('describes the error reply', async () => {
    const { paths, components } = await getDocument();
    const { schema } = paths['/me'].delete.responses.default.content['application/json'];
    expect(schema.$ref).toBe('#/components/schemas/Error');
    expect(components.schemas.Error.required).toEqual(['code', 'message']);
  });
});
