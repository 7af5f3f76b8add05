import { sql } from 'drizzle-orm';
import { afterAll, beforeAll } from 'vitest';
import { buildDevApp } from '../../../dev/app.ts';
import type { ServerProcess } from '../../../dev/server-process.ts';
import {
  createTemporaryDeployment,
  type TemporaryDeployment,
} from '../../../dev/temporary-deployment.ts';
import { createDiskFileStorage } from '../../../src/gateways/disk-file-storage.ts';
import type { TestContext } from '../../support/context.ts';

const APPLICATION_NAME = 'nilayam_server_process';
const SETUP_TIMEOUT_MS = 180_000;

export interface Cluster {
  deployment: TemporaryDeployment;
  servers: ServerProcess[];
  /** An in-process app on the same database and files, for arranging and asserting. */
  context: TestContext;
  startServer: () => Promise<ServerProcess>;
}

/** Starts production server processes together on one empty database. They use the system clock. */
export function setUpCluster(serverCount: number, environment: Record<string, string> = {}) {
  const cluster = {} as Cluster;

  beforeAll(async () => {
    const deployment = await createTemporaryDeployment();
    cluster.deployment = deployment;
    cluster.startServer = () =>
      deployment.startServer({ environment: { PGAPPNAME: APPLICATION_NAME, ...environment } });
    cluster.context = await buildDevApp(
      deployment.database,
      createDiskFileStorage(deployment.filesDirectory),
    );
    cluster.servers = await Promise.all(Array.from({ length: serverCount }, cluster.startServer));
  }, SETUP_TIMEOUT_MS);

  afterAll(async () => {
    await cluster.context.app.close();
    await cluster.deployment.destroy();
  });

  return cluster;
}

/** Selects a server round-robin, like a load balancer. */
export function getServer({ servers }: Cluster, requestIndex = 0) {
  return servers[requestIndex % servers.length]!;
}

/** Terminates the server processes' connections to the cluster's database, and returns the count. */
export async function terminateConnections({ deployment }: Cluster) {
  const { rows } = await deployment.database.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${APPLICATION_NAME}
  `);
  return rows.length;
}
