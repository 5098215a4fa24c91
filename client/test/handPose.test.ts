import { getHandSize, getPointingPose } from '../src/player/trial/handPose';

const stage = { width: 320, height: 412 };
const keySize = { width: 56, height: 56 };

function getWristPosition(target) {
  const { x, y, tiltDegrees, direction } = getPointingPose(target, stage);
  const radians = (tiltDegrees * Math.PI) / 180;
  return {
    x: x + direction * getHandSize(stage) * Math.sin(radians),
    y: y + getHandSize(stage) * Math.cos(radians),
  };
}

it('points straight up at a target with space below it', () => {
  const pose = getPointingPose({ x: 100, y: 100, ...keySize }, stage);
  expect(pose).toMatchObject({ tiltDegrees: 0, direction: 1 });
});

it('keeps the wrist above the bottom edge on a bottom-row key', () => {
  const wrist = getWristPosition({ x: 100, y: 344, ...keySize });
  expect(wrist.y).toBeLessThan(stage.height);
});

it('keeps the wrist inside the right edge on the last key', () => {
  const wrist = getWristPosition({ x: 256, y: 344, ...keySize });
  expect(wrist.x).toBeLessThan(stage.width);
});
