import type { PlaceKind } from '../../../lib/places';
import {
  BIRDS,
  CANOE,
  CIRCLE,
  CLIFF,
  FLAME,
  HIKER,
  LOGS,
  RIPPLES,
  SHORE,
  SIGNPOST,
  TENT,
  TRAIL,
} from './paths';
import {
  buildTransform,
  createHill,
  createPines,
  createRidge,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  type SceneContext,
  type Shape,
} from './shapes';

function createTrail(context: SceneContext): Shape[] {
  const { colors, random } = context;
  return [
    createHill(context, 74, colors.land[2]),
    createHill(context, random.getNumber(90, 97), colors.land[3]),
    { d: TRAIL, fill: colors.path, transform: buildTransform(72, SCENE_HEIGHT, 46) },
    ...createPines(context, random.getNumber(28, 42), 92, random.getNumber(16, 22)),
    ...createPines(context, random.getNumber(120, 132), 112, random.getNumber(34, 46)),
  ];
}

function createTrailhead(context: SceneContext): Shape[] {
  const { colors, random } = context;
  const transform = buildTransform(random.getNumber(48, 58), 108, random.getNumber(44, 50));
  return [
    createRidge(context, 80, 2.5, colors.land[2]),
    createHill(context, 88, colors.land[3]),
    { d: TRAIL, fill: colors.path, transform: buildTransform(92, 122, 31) },
    ...createPines(context, random.getNumber(124, 134), 108, random.getNumber(32, 44)),
    { d: SIGNPOST.post, fill: colors.land[4], transform },
    { d: SIGNPOST.upperBoard, fill: colors.gear, transform },
    { d: SIGNPOST.lowerBoard, fill: colors.path, transform },
    { d: SIGNPOST.lettering, fill: colors.land[4], transform },
  ];
}

function createLake(context: SceneContext): Shape[] {
  const { colors, random } = context;
  const canoeX = random.getNumber(88, 108);
  const canoeY = random.getNumber(92, 98);
  const transform = buildTransform(canoeX, canoeY, 19);
  const rippleTransform = buildTransform(canoeX, canoeY + 2.5, 22);
  return [
    createRidge(context, 73, 2.5, colors.land[2]),
    { d: `M0 77H${SCENE_WIDTH}V${SCENE_HEIGHT}H0Z`, fill: colors.water },
    { d: `M0 77H${SCENE_WIDTH}V81Q110 85 70 82T0 84Z`, fill: colors.land[2], opacity: 0.3 },
    { d: RIPPLES, fill: colors.highlight, opacity: 0.6, transform: rippleTransform },
    { d: CANOE.paddler, fill: colors.land[4], transform },
    { d: CANOE.hull, fill: colors.gearShade, transform },
    { d: SHORE, fill: colors.land[3], transform: buildTransform(38, SCENE_HEIGHT, 40) },
    ...createPines(context, random.getNumber(26, 34), 108, random.getNumber(32, 44)),
  ];
}

function createCampsite(context: SceneContext): Shape[] {
  const { colors, random } = context;
  const tentX = random.getNumber(80, 90);
  const fireX = tentX - random.getNumber(38, 44);
  const transform = buildTransform(tentX, 104, 33);
  return [
    createRidge(context, 80, 2.5, colors.land[2]),
    createHill(context, 90, colors.land[3]),
    ...createPines(context, random.getNumber(122, 134), 100, random.getNumber(36, 48)),
    { d: TENT.side, fill: colors.gearShade, transform },
    { d: TENT.front, fill: colors.gear, transform },
    { d: TENT.door, fill: colors.land[4], transform },
    { d: CIRCLE, fill: colors.gear, opacity: 0.14, transform: buildTransform(fireX, 100, 11) },
    { d: LOGS, fill: colors.land[4], transform: buildTransform(fireX, 104, 13) },
    { d: FLAME, fill: colors.gearShade, transform: buildTransform(fireX, 104, 13) },
    { d: FLAME, fill: colors.gear, transform: buildTransform(fireX, 104, 7.5) },
  ];
}

function createOverlook(context: SceneContext): Shape[] {
  const { colors, random } = context;
  const hikerX = random.getNumber(46, 54);
  const transform = buildTransform(hikerX, 86, 25);
  const birdTransform = buildTransform(random.getNumber(100, 124), random.getNumber(40, 52), 9);
  return [
    createRidge(context, 80, random.getNumber(15, 20), colors.land[0]),
    createRidge(context, 94, random.getNumber(18, 24), colors.land[2]),
    createRidge(context, 110, 3, colors.land[3]),
    { d: BIRDS, fill: colors.land[4], transform: birdTransform },
    { d: CLIFF, fill: colors.land[4], transform: buildTransform(hikerX, SCENE_HEIGHT, 34) },
    ...createPines(context, 16, 85, 26),
    { d: HIKER.backpack, fill: colors.gear, transform },
    { d: HIKER.body, fill: colors.land[4], transform },
  ];
}

export const FOREGROUND_FACTORIES: Record<PlaceKind, (context: SceneContext) => Shape[]> = {
  trail: createTrail,
  trailhead: createTrailhead,
  water_access: createLake,
  campsite: createCampsite,
  overlook: createOverlook,
};
