import fc from 'fast-check';
import { terminateConnections, type Cluster } from '../support/cluster.ts';
import { RetryingClient } from './retrying-client.ts';
import type { WorkloadBuilding } from './workload-building.ts';
import { WRITES } from './writes.ts';

const CONCURRENT_CLIENT_COUNT = 8;
const WRITES_PER_ROUND = 250;

/** Step indexes within a round. */
const TERMINATION_INDEXES = [30, 60, 90, 120, 220];
const KILL_INDEX = 160;

const indexArbitrary = fc.noBias(fc.nat());
const stepArbitrary = fc.record({
  writeIndex: indexArbitrary,
  buildingIndex: indexArbitrary,
  adminIndex: indexArbitrary,
  flatIndex: indexArbitrary,
  monthIndex: indexArbitrary,
  selector: indexArbitrary,
});

type Step = ReturnType<typeof generateSteps>[number];

/** Generates a surplus, because a step can be refused or find no record to change. */
function generateSteps(seed: number, writeCount: number) {
  return fc
    .sample(stepArbitrary, { seed, numRuns: 2 * (writeCount + WRITES_PER_ROUND) })
    .map((step, index) => ({ ...step, amount: 100_001 + 2 * index }));
}

function selectItem<Item>(items: Item[], index: number) {
  return items[index % items.length]!;
}

function runStep(client: RetryingClient, buildings: WorkloadBuilding[], step: Step) {
  const building = selectItem(buildings, step.buildingIndex);
  const caller = selectItem(building.admins, step.adminIndex);
  const month = selectItem(building.months, step.monthIndex);
  const runWrite = selectItem(WRITES, step.writeIndex);

  return runWrite({
    ...step,
    building,
    flatId: selectItem(building.flatIds, step.flatIndex),
    month,
    date: `${month}-01`,
    sendWrite: request => client.sendWrite({ caller, ...request }),
    readItems: async <Item>(path: string) =>
      (await client.sendRequest<{ items: Item[] }>({ caller, method: 'GET', path })).body.items,
  });
}

async function killAndRestartServer(cluster: Cluster, serverIndex: number) {
  const server = cluster.servers[serverIndex]!;
  const exitCode = await server.stop('SIGKILL');
  if (exitCode !== null) {
    throw new Error(`Server exited with code ${exitCode} before SIGKILL:\n${server.getOutput()}`);
  }
  // A process exits if its connection is terminated while it checks the migrations.
  cluster.servers[serverIndex] = await cluster.startServer().catch(cluster.startServer);
}

/** Each round of concurrent writes kills one server and terminates all connections five times. */
export async function runWorkload(
  cluster: Cluster,
  buildings: WorkloadBuilding[],
  { seed, writeCount }: { seed: number; writeCount: number },
) {
  const client = new RetryingClient(cluster);
  const steps = generateSteps(seed, writeCount);
  const faultCounts = { killedProcesses: 0, terminatedConnections: 0 };

  async function injectFault(stepIndex: number) {
    if (stepIndex === KILL_INDEX) {
      await killAndRestartServer(cluster, faultCounts.killedProcesses++ % cluster.servers.length);
    } else if (TERMINATION_INDEXES.includes(stepIndex)) {
      const connectionCount = await terminateConnections(cluster);
      faultCounts.terminatedConnections += connectionCount;
    }
  }

  async function runRound(targetWriteCount: number) {
    let stepIndex = 0;
    async function runClient() {
      while (client.counts.acknowledged < targetWriteCount) {
        await injectFault(stepIndex++);
        await runStep(client, buildings, steps.shift()!);
      }
    }
    await Promise.all(Array.from({ length: CONCURRENT_CLIENT_COUNT }, runClient));
  }

  for (let roundIndex = 0; roundIndex * WRITES_PER_ROUND < writeCount; roundIndex += 1) {
    await runRound((roundIndex + 1) * WRITES_PER_ROUND);
  }
  return { ...client.counts, ...faultCounts };
}
