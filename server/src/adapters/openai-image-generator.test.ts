import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { PromptRefusedError } from '../ports/image-generator';
import { createOpenAiImageGenerator } from './openai-image-generator';

const JSON_HEADERS = { 'content-type': 'application/json' };
const IMAGE_RESPONSE = { created: 1, data: [{ b64_json: Buffer.from('image').toString('base64') }] };

let httpServer;

afterEach(() => {
  httpServer.closeAllConnections();
  httpServer.close();
});

async function startImageApi(writeResponse, timeoutMs?: number) {
  const requests = [];
  httpServer = createServer(async (request, response) => {
    requests.push({ url: request.url, authorization: request.headers.authorization, body: await json(request) });
    writeResponse(response);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${httpServer.address().port}/v1`;
  return {
    requests,
    generator: createOpenAiImageGenerator({ apiKey: 'test-key', baseUrl, model: 'gpt-image-1', timeoutMs }),
  };
}

function respondWith(status: number, body: object) {
  return (response) => response.writeHead(status, JSON_HEADERS).end(JSON.stringify(body));
}

test('requests a portrait image with the key, the model and the prompt', async () => {
  const { generator, requests } = await startImageApi(respondWith(200, IMAGE_RESPONSE));

  await generator.generateImage('夜空');

  expect(requests).toMatchObject([
    {
      url: '/v1/images/generations',
      authorization: 'Bearer test-key',
      body: { model: 'gpt-image-1', prompt: '夜空', size: '1024x1536' },
    },
  ]);
});

test('resolves with the decoded image', async () => {
  const { generator } = await startImageApi(respondWith(200, IMAGE_RESPONSE));

  expect(await generator.generateImage('夜空')).toEqual(Buffer.from('image'));
});

test('rejects a blocked prompt with PromptRefusedError', async () => {
  const { generator } = await startImageApi(respondWith(400, { error: { code: 'moderation_blocked' } }));

  await expect(generator.generateImage('夜空')).rejects.toBeInstanceOf(PromptRefusedError);
});

test.each([401, 429, 500])('rejects after one attempt on status %d', async (status) => {
  const { generator, requests } = await startImageApi(respondWith(status, { error: { message: 'failed' } }));

  await expect(generator.generateImage('夜空')).rejects.toMatchObject({ status });
  expect(requests).toHaveLength(1);
});

test('rejects a response without an image', async () => {
  const { generator } = await startImageApi(respondWith(200, { created: 1, data: [] }));

  await expect(generator.generateImage('夜空')).rejects.toThrow('b64_json');
});

test.each([
  ['before its headers', () => {}],
  ['within its body', (response) => response.writeHead(200, JSON_HEADERS).write('{"data":')],
])('times out on a response that hangs %s', async (_description, writeResponse) => {
  const { generator } = await startImageApi(writeResponse, 300);

  await expect(generator.generateImage('夜空')).rejects.toMatchObject({ message: expect.stringMatching(/abort/i) });
});
