import { onlineManager } from '@tanstack/react-query';

import { getErrorMessage } from './error-messages';
import { ApiError, NetworkError } from '../api/errors';

afterEach(() => onlineManager.setOnline(true));

it("words an API error by its code, without the server's message", () => {
  const error = new ApiError(413, 'file_too_large', 'sizeBytes exceeds 50000000000');

  expect(getErrorMessage(error)).toBe('Files can be at most 50 GB.');
});

it('falls back to general wording for a code from a newer server', () => {
  const error = new ApiError(409, 'future_code', 'Conflict');

  expect(getErrorMessage(error)).toMatch(/^Something went wrong on our side/);
});

it('blames the connection when the phone is offline', () => {
  onlineManager.setOnline(false);

  expect(getErrorMessage(new NetworkError())).toMatch(/^You’re offline/);
});

it('reports an unreachable server when the phone is online', () => {
  expect(getErrorMessage(new NetworkError())).toMatch(/^We can’t reach your cloud/);
});

it('hides the message of an unexpected error', () => {
  expect(getErrorMessage(new Error('SQLITE_FULL'))).toBe('Something went wrong. Try again.');
});
