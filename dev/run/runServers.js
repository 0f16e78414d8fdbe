const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * Runs `startFunctions` in order. Each may return a server, `{ stop(), name?, exited? }`. All are
 * stopped after a stop signal, a failed start or the exit of one of them; then the process exits.
 */
export async function runServers(startFunctions) {
  const servers = [];
  let isStopRequested = false;
  const stopRequest = new Promise((resolve) => {
    // `on`, not `once`: npm forwards Ctrl-C, and that second signal must not cut the stop short.
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => {
        if (!isStopRequested) {
          console.log('\nStopping…');
        }
        isStopRequested = true;
        resolve();
      });
    }
  });

  try {
    for (const start of startFunctions) {
      const server = isStopRequested ? undefined : await start();
      if (server) {
        servers.push(server);
      }
    }
    const exitErrors = servers
      .filter((server) => server.exited)
      .map((server) => server.exited.then(() => new Error(`${server.name} has exited.`)));
    const exitError = await Promise.race([stopRequest, ...exitErrors]);
    if (exitError) {
      throw exitError;
    }
  } catch (error) {
    if (!isStopRequested) {
      console.error(error.message);
      process.exitCode = 1;
    }
  }

  await Promise.all(servers.map((server) => server.stop()));
  process.exit();
}
