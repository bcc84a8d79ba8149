import {
  CLASS_COUNT,
  COIN_CLASSES,
  NOT_A_COIN_INDEX,
  OTHER_COIN_INDEX,
} from '../../src/coins/coinClasses';
import { METAL_CHROMA } from '../../src/coins/coinColour';
import { computeFeatures, FEATURE_GRID, FEATURE_LENGTH } from '../../src/coins/coinFeatures';
import { composeEllipses, createCircle, type Ellipse } from '../../src/coins/ellipse';
import { samplePolar } from '../../src/coins/samplePolar';
import {
  blendAcrossCircle,
  applyEmbossing,
  sampleCircleAtDistance,
  applyChroma,
  applyLighting,
  scaleContrast,
  applyTarnish,
} from './augmentSamples';
import type { Batch } from './createTrainer';
import type { Crop, TrainingData } from './loadTrainingData';
import type { Random } from '../support/random';

const NOT_A_COIN_SHARE = 0.2;
const LABEL_SMOOTHING = 0.03;

/** Samples `view`, given relative to the crop's outline, at a random resolution and rotation. */
function sampleCrop(crop: Crop, view: Ellipse, random: Random, angle: number): Float32Array {
  const image = random.pick(crop.images);
  const scale = createCircle(0, 0, image.width / crop.images[0]!.width);
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const centre = { x: view.x * cosine - view.y * sine, y: view.x * sine + view.y * cosine };
  const ellipse = composeEllipses(composeEllipses(scale, crop.outline), { ...view, ...centre });
  const samples = samplePolar([image], ellipse, FEATURE_GRID, angle);
  if (random.chance(0.3)) {
    const shift = sampleCircleAtDistance(random, random.uniform(0.015, 0.04), 1);
    const shifted = samplePolar([image], composeEllipses(ellipse, shift), FEATURE_GRID, angle);
    applyEmbossing(samples, shifted, random);
  }
  return samples;
}

/** Imitates the error of the rim fit. */
function sampleView(random: Random): Ellipse {
  const error = random.chance(0.8) ? 0.015 : 0.04;
  const radius = 1 + random.normal(1.5 * error);
  const stretch = random.normal(error);
  return {
    x: random.normal(error),
    y: random.normal(error),
    xx: radius + stretch,
    xy: random.normal(error),
    yy: radius - stretch,
  };
}

/** Returns the outline of the object in the coordinates of `view`. */
function invertView({ x, y, xx, yy }: Ellipse): Ellipse {
  const radius = (xx + yy) / 2;
  return createCircle(-x / radius, -y / radius, 1 / radius);
}

/** Repeats the crops of small groups, so that a group's weight is the square root of its size. */
function balanceCrops(crops: Crop[]): Crop[] {
  const getGroup = ({ classIndex, source }: Crop): string => `${classIndex} ${source}`;
  const groupSizes = new Map<string, number>();
  for (const group of crops.map(getGroup)) groupSizes.set(group, (groupSizes.get(group) ?? 0) + 1);
  return crops.flatMap((crop) =>
    Array<Crop>(Math.round(40 / Math.sqrt(groupSizes.get(getGroup(crop))!))).fill(crop),
  );
}

/** Returns a function that draws batches of augmented samples from `data`. */
export function createBatchSampler(
  data: TrainingData & { falseRims: Crop[] },
  random: Random,
): (size: number) => Batch {
  const coins = balanceCrops(data.coins);
  const coinsByClass = Array.from({ length: OTHER_COIN_INDEX + 1 }, (_, classIndex) =>
    coins.filter((coin) => coin.classIndex === classIndex),
  );
  const sample = (crop: Crop, view: Ellipse): Float32Array =>
    sampleCrop(crop, view, random, random.uniform(0, 2 * Math.PI));
  const sampleSurface = (): Float32Array => sample(random.pick(data.surfaces), sampleView(random));

  function addCoveringCoin(samples: Float32Array, minDistance: number): void {
    const radius = random.uniform(0.75, 1.3);
    const circle = sampleCircleAtDistance(random, radius + random.uniform(minDistance, 1), radius);
    const coveringSamples = sample(random.pick(coins), invertView(circle));
    blendAcrossCircle(samples, coveringSamples, circle, 'inside');
  }

  function sampleOnSurface(crop: Crop, view: Ellipse): Float32Array {
    const samples = sample(crop, view);
    const coinClass = COIN_CLASSES[crop.classIndex];
    if (coinClass && random.chance(0.5)) applyChroma(samples, METAL_CHROMA[coinClass.colour]);
    scaleContrast(samples, random.uniform(0.5, 1.4) * (random.chance(0.15) ? -0.7 : 1));
    if (random.chance(0.25)) applyTarnish(samples, sampleSurface(), random.uniform(0.2, 0.8));
    if (crop.classIndex !== NOT_A_COIN_INDEX && random.chance(0.8)) {
      const surface = sampleSurface();
      const outline = invertView(view);
      blendAcrossCircle(samples, surface, outline, 'outside');
      if (coinClass?.holeMm) {
        const holeRadius = (outline.xx * coinClass.holeMm) / coinClass.diameterMm;
        blendAcrossCircle(
          samples,
          surface,
          createCircle(outline.x, outline.y, holeRadius),
          'inside',
        );
      }
    }
    if (random.chance(0.2)) addCoveringCoin(samples, 0.2);
    return samples;
  }

  /** Besides other objects, the detector proposes parts of coins and the gaps between coins. */
  function sampleNonCoin(): Float32Array {
    if (random.chance(0.35))
      return sampleOnSurface(random.pick(data.falseRims), sampleView(random));
    if (random.chance(0.55))
      return sampleOnSurface(random.pick(data.distractors), sampleView(random));
    if (random.chance(0.55)) {
      const view = random.chance(0.6)
        ? sampleCircleAtDistance(random, random.uniform(0, 0.8), random.uniform(0.2, 0.55))
        : sampleCircleAtDistance(random, random.uniform(0.5, 1.2), random.uniform(0.6, 1.6));
      return sampleOnSurface(random.pick(coins), view);
    }
    const samples = sampleSurface();
    while (random.chance(0.6)) addCoveringCoin(samples, 0.3);
    return samples;
  }

  /** Half of the picks weight the classes equally; the others favour those with more crops. */
  function selectCoin(): Crop {
    return random.pick(random.chance(0.5) ? random.pick(coinsByClass) : coins);
  }

  return (size) => {
    const features = new Float32Array(size * FEATURE_LENGTH);
    const targets = new Float32Array(size * CLASS_COUNT).fill(LABEL_SMOOTHING / CLASS_COUNT);
    for (let index = 0; index < size; index++) {
      const coin = random.chance(NOT_A_COIN_SHARE) ? undefined : selectCoin();
      const samples = coin ? sampleOnSurface(coin, sampleView(random)) : sampleNonCoin();
      applyLighting(samples, random);
      features.set(computeFeatures(samples), index * FEATURE_LENGTH);
      targets[index * CLASS_COUNT + (coin?.classIndex ?? NOT_A_COIN_INDEX)]! += 1 - LABEL_SMOOTHING;
    }
    return { features, targets };
  };
}
