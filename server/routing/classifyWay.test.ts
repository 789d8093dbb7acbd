import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { classifyWay, isBlockingBarrier, type OsmTags } from './classifyWay';

describe('classifyWay', () => {
  const accessCases: [OsmTags, boolean][] = [
    [{ highway: 'path' }, true],
    [{ highway: 'track', access: 'private', foot: 'yes' }, true],
    [{ highway: 'track', access: 'private' }, false],
    [{ highway: 'path', access: 'yes', foot: 'no' }, false],
    [{ highway: 'motorway' }, false],
    [{ highway: 'trunk', motorroad: 'yes' }, false],
    [{ highway: 'construction' }, false],
    [{ highway: 'constructor' }, false],
  ];
  for (const [tags, isWalkable] of accessCases) {
    it(`${isWalkable ? 'accepts' : 'rejects'} ${JSON.stringify(tags)}`, () => {
      assert.equal(classifyWay(tags) !== null, isWalkable);
    });
  }

  const surfaceCases: [OsmTags, string][] = [
    [{ highway: 'path', surface: 'concrete:plates' }, 'paved'],
    [{ highway: 'track', tracktype: 'grade2' }, 'gravel'],
    [{ highway: 'track', tracktype: 'grade2', surface: 'grass' }, 'path'],
    [{ highway: 'path' }, 'path'],
    [{ highway: 'track' }, 'unknown'],
    [{ highway: 'residential' }, 'unknown'],
  ];
  for (const [tags, surface] of surfaceCases) {
    it(`reads the surface of ${JSON.stringify(tags)} as ${surface}`, () => {
      assert.equal(classifyWay(tags)?.surface, surface);
    });
  }

  it('takes the hardest of several SAC grades', () => {
    assert.equal(classifyWay({ highway: 'path', sac_scale: 'hiking; alpine_hiking' })?.sacGrade, 4);
  });

  it('treats a path with a via ferrata grade as a via ferrata', () => {
    assert.equal(classifyWay({ highway: 'path', via_ferrata_scale: '2' })?.wayClass, 'via_ferrata');
  });

  it('treats steps that are named as a via ferrata as one', () => {
    assert.equal(
      classifyWay({ highway: 'steps', name: 'Via Ferrata Bony' })?.wayClass,
      'via_ferrata',
    );
  });

  it('ignores a one-way restriction for vehicles', () => {
    assert.equal(classifyWay({ highway: 'residential', oneway: 'yes' })?.direction, 'both');
  });
});

describe('isBlockingBarrier', () => {
  const cases: [OsmTags, boolean][] = [
    [{ barrier: 'gate' }, false],
    [{ barrier: 'gate', access: 'private' }, true],
    [{ barrier: 'gate', locked: 'yes' }, true],
    [{ barrier: 'gate', locked: 'yes', foot: 'yes' }, false],
    [{ barrier: 'fence' }, true],
  ];
  for (const [tags, expected] of cases) {
    it(`returns ${expected} for ${JSON.stringify(tags)}`, () => {
      assert.equal(isBlockingBarrier(tags), expected);
    });
  }
});
