import { runWithLinkedAbort } from './abort';

it('aborts the operation when one of the signals aborts', async () => {
  const source = new AbortController();

  const signal = await runWithLinkedAbort([undefined, source.signal], async (controller) => {
    source.abort();
    return controller.signal;
  });

  expect(signal.aborted).toBe(true);
});

it('starts aborted when a signal has already aborted', async () => {
  const signal = await runWithLinkedAbort([AbortSignal.abort()], async ({ signal }) => signal);

  expect(signal.aborted).toBe(true);
});

it('stops following the signals once the operation has settled', async () => {
  const source = new AbortController();
  const signal = await runWithLinkedAbort([source.signal], async ({ signal }) => signal);

  source.abort();

  expect(signal.aborted).toBe(false);
});
