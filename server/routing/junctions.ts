import { forEachIndex } from './timeSlices';
import { BARRIER_NODE_ID, INSERTED_NODE_ID } from './wayTable';

/** A prime, so that regularly spaced ids spread over all buckets. */
const BUCKET_COUNT = 4_093;

function getBucket(nodeId: number): number {
  return Math.abs(nodeId) % BUCKET_COUNT;
}

/** Splits `nodeIds` into buckets with a counting sort. Equal ids share a bucket. */
async function splitIntoBuckets(nodeIds: Float64Array): Promise<Float64Array[]> {
  const forEachNodeId = (visit: (nodeId: number) => void): Promise<void> =>
    forEachIndex(nodeIds.length, (point) => {
      const nodeId = nodeIds[point]!;
      if (nodeId !== INSERTED_NODE_ID && nodeId !== BARRIER_NODE_ID) visit(nodeId);
    });
  const counts = new Uint32Array(BUCKET_COUNT);
  await forEachNodeId((nodeId) => {
    counts[getBucket(nodeId)]! += 1;
  });
  const buckets = Array.from(counts, (count) => new Float64Array(count));
  await forEachNodeId((nodeId) => {
    const bucket = getBucket(nodeId);
    counts[bucket]! -= 1;
    buckets[bucket]![counts[bucket]!] = nodeId;
  });
  return buckets;
}

/**
 * Returns the sorted ids of the nodes that occur more than once. One sort of all points would block
 * requests for seconds, so the ids are sorted one bucket at a time.
 */
export async function findJunctionNodeIds(nodeIds: Float64Array): Promise<Float64Array> {
  const buckets = await splitIntoBuckets(nodeIds);
  const junctionIds: number[] = [];
  await forEachIndex(buckets.length, (bucket) => {
    buckets[bucket]!.sort().forEach((id, index, ids) => {
      if (id === ids[index - 1] && id !== ids[index + 1]) junctionIds.push(id);
    });
  });
  return new Float64Array(junctionIds).sort();
}
