import { once } from 'node:events';
import { createServer } from 'node:net';
import { requireFreePorts, waitForPort } from './port-check';

const otherServer = createServer();
beforeAll(() => once(otherServer.listen(0), 'listening'));
afterAll(() => once(otherServer.close(), 'close'));

test('names the port that is in use', async () => {
  const { port } = otherServer.address();

  await expect(requireFreePorts([port])).rejects.toThrow(`Port ${port} is in use`);
});

test('names the valid range for a PORT that is not a number', async () => {
  await expect(requireFreePorts([NaN])).rejects.toThrow('set PORT to a number');
});

test('waitForPort resolves only after a server listens', async () => {
  const server = createServer();
  await once(server.listen(0), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  setTimeout(() => server.listen(port), 50);

  await waitForPort(port, new AbortController().signal);

  expect(server.listening).toBe(true);
  await once(server.close(), 'close');
});
