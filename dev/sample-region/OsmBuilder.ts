import { toPosition, type GridPoint } from './grid';
import type { OsmElements, Tags } from './osmPbf';

/** Far above the ids of OpenStreetMap, so that a real region can be imported beside this one. */
const FIRST_ID = 900_000_000_000;

/** Collects elements. Equal points share one node, which connects the ways through them. */
export class OsmBuilder {
  readonly elements: OsmElements = { nodes: [], ways: [], relations: [] };
  private readonly nodesByPoint = new Map<string, OsmElements['nodes'][number]>();

  addNode(point: GridPoint, tags: Tags = {}): number {
    const { nodes } = this.elements;
    const key = point.map((value) => value.toFixed(3)).join();
    let node = this.nodesByPoint.get(key);
    if (node === undefined) {
      node = { id: FIRST_ID + nodes.length, ...toPosition(point), tags: {} };
      nodes.push(node);
      this.nodesByPoint.set(key, node);
    }
    Object.assign(node.tags, tags);
    return node.id;
  }

  addWay(points: GridPoint[], tags: Tags = {}): number {
    const id = FIRST_ID + this.elements.ways.length;
    this.elements.ways.push({ id, nodeIds: points.map((point) => this.addNode(point)), tags });
    return id;
  }

  /** The first ring is the outline, and the others are holes. */
  addMultipolygon(rings: GridPoint[][], tags: Tags): void {
    const members = rings.map((ring, index) => ({
      wayId: this.addWay(ring),
      role: index === 0 ? 'outer' : 'inner',
    }));
    const id = FIRST_ID + this.elements.relations.length;
    this.elements.relations.push({ id, members, tags: { type: 'multipolygon', ...tags } });
  }
}
