import { describe, expect, it } from 'vitest';
import { startStubHttpServer } from '../../__tests__/support';
import { createHttpSmsSender } from '../httpSmsSender';

const message = { phone: '+919876543210', text: 'कोड 123456 & more', language: 'mr' };

async function createSender(handleRequest, timeoutMs) {
  const { origin, requestUrls } = await startStubHttpServer(handleRequest);
  const urlTemplate = `${origin}/send?to={phone}&text={text}&template={templateId}`;
  return {
    sender: createHttpSmsSender({ urlTemplate, templateIds: { mr: '1107' }, timeoutMs }),
    requestUrls,
  };
}

describe('createHttpSmsSender', () => {
  it('encodes each placeholder as one query value', async () => {
    const { sender, requestUrls } = await createSender((_request, response) =>
      response.writeHead(202).end(),
    );
    await sender.send(message);
    expect(Object.fromEntries(requestUrls[0].searchParams)).toEqual({
      to: message.phone,
      text: message.text,
      template: '1107',
    });
  });

  it('rejects a status other than 2xx', async () => {
    const { sender } = await createSender((_request, response) => response.writeHead(500).end());
    await expect(sender.send(message)).rejects.toThrow('status 500');
  });

  it('rejects when the gateway does not answer within the timeout', async () => {
    const { sender } = await createSender(() => {}, 20);
    await expect(sender.send(message)).rejects.toThrow('TimeoutError');
  });
});
