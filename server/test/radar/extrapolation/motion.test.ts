import { describe, expect, it } from 'vitest';
import { estimateMotion, getMeanSpeed } from '../../../src/radar/extrapolation/motion';
import type { VectorField } from '../../../src/radar/extrapolation/types';
import { createObservations, createRainCell, getCellValue } from './syntheticFields';

function getVelocity(motion: VectorField, x: number, y: number) {
  return [getCellValue(motion.x, x, y), getCellValue(motion.y, x, y)];
}

function matchVelocity(velocityX: number, velocityY: number) {
  return [expect.closeTo(velocityX, 0), expect.closeTo(velocityY, 0)];
}

describe('estimateMotion', () => {
  it.each([
    { velocityX: 0, velocityY: 0, steps: [-2, -1, 0] },
    { velocityX: -3, velocityY: 1.5, steps: [-2, -1, 0] },
    { velocityX: 10, velocityY: -5, steps: [-2, -1, 0] },
    { velocityX: 6, velocityY: 2, steps: [-4, 0] },
    { velocityX: 6, velocityY: 2, steps: [-11, -1, 0] },
    { velocityX: 6, velocityY: 2, steps: [-11, -10, 0] },
  ])(
    'finds ($velocityX, $velocityY) km per step from the steps $steps',
    ({ velocityX, velocityY, steps }) => {
      const motion = estimateMotion(
        createObservations(createRainCell({ x: 100, velocityX, velocityY }), steps),
      );
      expect(getVelocity(motion, 100, 80)).toEqual(matchVelocity(velocityX, velocityY));
    },
  );

  it('separates two cells that move in opposite directions', () => {
    const getWestRate = createRainCell({ x: 40, velocityY: 3 });
    const getEastRate = createRainCell({ x: 160, velocityY: -3 });
    const motion = estimateMotion(
      createObservations((...point) => getWestRate(...point) + getEastRate(...point)),
    );
    expect(getVelocity(motion, 40, 80)).toEqual(matchVelocity(0, 3));
    expect(getVelocity(motion, 160, 80)).toEqual(matchVelocity(0, -3));
  });

  it('extends the motion of the rain to the dry area ahead of it', () => {
    const motion = estimateMotion(createObservations(createRainCell({ velocityX: 4 })));
    expect(getVelocity(motion, 190, 80)).toEqual(matchVelocity(4, 0));
  });

  it('does not track the stationary edge of the coverage', () => {
    const getCellRate = createRainCell({ velocityX: 4, radius: 30 });
    const motion = estimateMotion(
      createObservations((x, y, step) => (x < 56 ? NaN : getCellRate(x, y, step))),
    );
    expect(getVelocity(motion, 60, 80)).toEqual(matchVelocity(4, 0));
  });
});

describe('getMeanSpeed', () => {
  it('gives the speed of the rain', () => {
    const observations = createObservations(createRainCell({ velocityX: 3, velocityY: 4 }));
    expect(getMeanSpeed(estimateMotion(observations), observations[2]!.grid)).toBeCloseTo(5, 0);
  });
});
