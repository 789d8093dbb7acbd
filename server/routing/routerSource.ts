import { clearTimeout, setTimeout } from 'node:timers';

import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';

import { loadGraph } from './loadGraph';
import { Router } from './router';

/** Holds the router of the imported regions, and replaces it after an import. */
export class RouterSource {
  /** `null` while no imported region has a walkable way. */
  router: Router | null = null;
  private loadedRegionIds: string | null = null;
  private timer: NodeJS.Timeout | null = null;

  constructor(
    private readonly pool: Pool,
    private readonly logger: Pick<FastifyBaseLogger, 'info' | 'warn'>,
  ) {}

  /** Rebuilds the router if the set of regions has changed. Each import gets a new region id. */
  async refresh(): Promise<void> {
    const { rows } = await this.pool.query<{ id: number }>('SELECT id FROM regions ORDER BY id');
    const regionIds = rows.map((row) => row.id).join();
    if (regionIds === this.loadedRegionIds) return;

    const graph = await loadGraph(this.pool);
    this.router = graph && new Router(graph);
    this.loadedRegionIds = regionIds;
    const edgeCount = graph?.edgeProfiles.length ?? 0;
    this.logger.info({ regionCount: rows.length, edgeCount }, 'routing graph loaded');
  }

  /** Polls rather than using LISTEN, which misses imports during an outage and on read replicas. */
  startPolling(intervalMs: number): void {
    this.timer = setTimeout(async () => {
      await this.refresh().catch((error: unknown) => {
        this.logger.warn({ err: error }, 'routing graph refresh failed');
      });
      if (this.timer !== null) this.startPolling(intervalMs);
    }, intervalMs).unref();
  }

  stopPolling(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }
}
