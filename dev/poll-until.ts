const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 60_000;

/** Returns the first truthy result of `getResult`. */
export async function pollUntil<Result>(
  description: string,
  getResult: () => Promise<Result | false | null | undefined>,
): Promise<Result> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
}
