/** Reports a failure of `main` as its message and exit code 1, without a stack trace. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
