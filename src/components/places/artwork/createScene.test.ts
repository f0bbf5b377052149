import { createScene } from './createScene';
import { CANOE, HIKER, SIGNPOST, TENT, TRAIL } from './paths';

it('gives a place the same scene every time', () => {
  expect(createScene('7', 'trail', 'light')).toEqual(createScene('7', 'trail', 'light'));
});

it('gives consecutive IDs different scenes', () => {
  const scenes = Array.from({ length: 100 }, (_, index) =>
    createScene(String(index), 'campsite', 'light'),
  );

  expect(new Set(scenes.map((scene) => JSON.stringify(scene))).size).toBe(100);
});

it.each([
  { kind: 'trail', subjectPath: TRAIL },
  { kind: 'trailhead', subjectPath: SIGNPOST.post },
  { kind: 'water_access', subjectPath: CANOE.hull },
  { kind: 'campsite', subjectPath: TENT.front },
  { kind: 'overlook', subjectPath: HIKER.body },
])('draws the subject of kind $kind', ({ kind, subjectPath }) => {
  expect(createScene('1', kind, 'dark').shapes.map(({ d }) => d)).toContain(subjectPath);
});
