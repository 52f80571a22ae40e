import { toApiError } from './error-mapping';

const UNEXPECTED_ERROR = new Error('relation "app_user" does not exist');

test("keeps an unexpected error's message from the client", () => {
  expect(toApiError(UNEXPECTED_ERROR, { error: jest.fn() })).toMatchObject({
    status: 500,
    message: 'internal server error',
  });
});

test('logs an unexpected error', () => {
  const logger = { error: jest.fn() };

  toApiError(UNEXPECTED_ERROR, logger);

  expect(logger.error).toHaveBeenCalledWith({ err: UNEXPECTED_ERROR }, 'request failed');
});
