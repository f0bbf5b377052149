import { startInstance } from '../../bench/support/instances.js';

const NODE_ARGUMENTS = ['--import', 'tsx', 'test/faults/instanceMain.ts'];

/** Starts two instances in processes of their own. */
export async function startCluster(environment: Record<string, string>) {
  const instances = [
    await startInstance(environment, NODE_ARGUMENTS),
    await startInstance(environment, NODE_ARGUMENTS),
  ];
  let requestCount = 0;

  return {
    /** Alternates between the instances, whether or not they are running. */
    getNextUrl: () => instances[requestCount++ % instances.length]!.url,

    /** Replaces an instance, and returns the exit code of the old process. */
    async restartInstance(index: number, signal: NodeJS.Signals) {
      const exitCode = await instances[index]!.stop(signal);
      instances[index] = await startInstance(environment, NODE_ARGUMENTS);
      return exitCode;
    },

    stop: () => Promise.all(instances.map((instance) => instance.stop('SIGKILL'))),
  };
}
