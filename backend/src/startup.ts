/** A failure that the operator can fix; its message is printed as one line, without a stack. */
export class StartupError extends Error {}

/** Runs the body of an entry point and exits with status 1 if it fails. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

/** Calls `shutDown` once, on the first SIGINT, SIGTERM or SIGHUP, and then exits. */
export function handleShutdownSignals(shutDown: () => Promise<void>): void {
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      shutdown ??= runCommand(shutDown).then(() => process.exit(0));
    });
  }
}
