export function createAbortError(): Error {
  return Object.assign(new Error('The operation was aborted'), { name: 'AbortError' });
}

export function createNetworkError(): Error {
  return new TypeError('Network request failed');
}
