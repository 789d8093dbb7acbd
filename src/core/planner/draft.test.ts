import {
  EMPTY_DRAFT,
  insertWaypoint,
  moveWaypoint,
  MY_POSITION_LABEL,
  removeWaypoint,
  type Draft,
  type WaypointRole,
} from './draft';
import { suggestRouteName } from './planResult';

function add(draft: Draft, label: string, role?: WaypointRole): Draft {
  return insertWaypoint(draft, { id: label, label, lat: 46, lon: 8 }, role);
}

function createDraft(...labels: string[]): Draft {
  return labels.reduce((draft, label) => add(draft, label), EMPTY_DRAFT);
}

function getLabels({ waypoints }: Draft): (string | undefined)[] {
  return waypoints.map(({ label }) => label);
}

test.each<WaypointRole[]>([
  ['start', 'via', 'end'],
  ['start', 'end', 'via'],
  ['via', 'start', 'end'],
  ['via', 'end', 'start'],
  ['end', 'start', 'via'],
  ['end', 'via', 'start'],
])('orders waypoints by role when they are added as %s, %s, %s', (...roles) => {
  const draft = roles.reduce((previous, role) => add(previous, role, role), EMPTY_DRAFT);

  expect(getLabels(draft)).toEqual(['start', 'via', 'end']);
});

it('keeps vias in the order of adding while there is no end', () => {
  const draft = add(add(createDraft('A'), 'B', 'via'), 'C', 'via');

  expect(getLabels(draft)).toEqual(['A', 'B', 'C']);
});

it('inserts a via before the last of the waypoints added without a role', () => {
  expect(getLabels(add(createDraft('A', 'C'), 'B', 'via'))).toEqual(['A', 'B', 'C']);
});

it('inserts a via after the start once the end is removed', () => {
  const draft = removeWaypoint(createDraft('A', 'C'), 'C');

  expect(getLabels(add(draft, 'B', 'via'))).toEqual(['A', 'B']);
});

it('moves a waypoint to a later index', () => {
  expect(getLabels(moveWaypoint(createDraft('A', 'B', 'C'), 0, 2))).toEqual(['B', 'C', 'A']);
});

it('ignores a move to an index out of range', () => {
  const draft = createDraft('A', 'B');

  expect(moveWaypoint(draft, 0, -1)).toBe(draft);
});

it.each([
  [createDraft('Village', 'Hut', 'Peak'), 'Village to Peak'],
  [{ ...createDraft('Village', 'Hut'), roundTrip: true }, 'Hut round trip'],
  [createDraft(MY_POSITION_LABEL, 'Hut'), 'Hut'],
  [EMPTY_DRAFT, 'Planned route'],
])('suggests a route name (%#)', (draft, expectedName) => {
  expect(suggestRouteName(draft)).toBe(expectedName);
});

it('truncates a suggested name to 80 characters', () => {
  expect(suggestRouteName(createDraft('A'.repeat(60), 'B'.repeat(60)))).toHaveLength(80);
});
