import { createRange } from '../../domain/common/collections';
import { createSeededRandom, type RandomSource } from '../../domain/common/random';
import { palettes } from '../../theme';

const { paper, dock, bad, good, 'on-gold': black } = palettes.light;
const COLORS = [paper, black, paper, bad, dock, paper, good];
const CANVAS_SIZE = 600;
const FRAME_RATE = 60;
const FLIGHT_FRAMES = 150;
const BURST_FRAMES = 32;
const PIECES_PER_BURST = 36;
const BURSTS = [
  { x: 300, y: 170, startFrame: 0 },
  { x: 110, y: 130, startFrame: 24 },
  { x: 490, y: 130, startFrame: 44 },
];
const FRAME_COUNT = BURSTS[BURSTS.length - 1].startFrame + FLIGHT_FRAMES;

// Property names below are those of the Lottie format: https://lottie.github.io/lottie-spec/
const EASE_OUT = { o: { x: 0.1, y: 0.8 }, i: { x: 0.4, y: 1 } };
const EASE_IN = { o: { x: 0.4, y: 0 }, i: { x: 0.8, y: 0.7 } };
const LINEAR = { o: { x: 0.3, y: 0.3 }, i: { x: 0.7, y: 0.7 } };

type Keyframe = [frame: number, value: number[], easing?: typeof LINEAR];

function createConstant(value: number | number[]) {
  return { a: 0, k: value };
}

function createAnimated(startFrame: number, keyframes: Keyframe[]) {
  return {
    a: 1,
    k: keyframes.map(([frame, value, easing = LINEAR]) => ({
      t: startFrame + frame,
      s: value,
      ...easing,
    })),
  };
}

function toColorChannels(hexColor: string): number[] {
  return [...[1, 3, 5].map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255), 1];
}

function buildPieceShapes(index: number) {
  const isRound = index % 4 === 0;
  return [
    {
      ty: 'rc',
      p: createConstant([0, 0]),
      s: createConstant(isRound ? [10, 10] : [8, 17]),
      r: createConstant(isRound ? 5 : 2),
    },
    {
      ty: 'fl',
      c: createConstant(toColorChannels(COLORS[index % COLORS.length])),
      o: createConstant(100),
    },
  ];
}

/** One piece flies out of its burst, then tumbles down and fades. */
function buildPieceLayer(index: number, random: RandomSource) {
  const { x, y, startFrame } = BURSTS[index % BURSTS.length];
  const angle = 2 * Math.PI * random();
  const distance = 40 + 190 * random();
  const apex = [x + distance * Math.cos(angle), y + 0.65 * distance * Math.sin(angle), 0];
  const landing = [apex[0] + 90 * (random() - 0.5), apex[1] + 170 + 170 * random(), 0];
  const flipCount = 5 + Math.floor(5 * random());
  return {
    ty: 4,
    ind: index + 1,
    ip: startFrame,
    op: startFrame + FLIGHT_FRAMES,
    st: 0,
    sr: 1,
    shapes: buildPieceShapes(index),
    ks: {
      a: createConstant([0, 0, 0]),
      p: createAnimated(startFrame, [
        [0, [x, y, 0], EASE_OUT],
        [BURST_FRAMES, apex, EASE_IN],
        [FLIGHT_FRAMES, landing],
      ]),
      r: createAnimated(startFrame, [
        [0, [360 * random()]],
        [FLIGHT_FRAMES, [1400 * (random() - 0.5)]],
      ]),
      s: createAnimated(
        startFrame,
        createRange(flipCount + 1).map(flip => [
          (FLIGHT_FRAMES * flip) / flipCount,
          [100, flip % 2 === 0 ? 100 : 30, 100],
        ]),
      ),
      o: createAnimated(startFrame, [
        [FLIGHT_FRAMES - 40, [100]],
        [FLIGHT_FRAMES - 2, [0]],
      ]),
    },
  };
}

/** Builds a square Lottie animation of three confetti bursts. */
export function buildConfettiAnimation() {
  const random = createSeededRandom(7);
  return {
    v: '5.7.0',
    fr: FRAME_RATE,
    ip: 0,
    op: FRAME_COUNT,
    w: CANVAS_SIZE,
    h: CANVAS_SIZE,
    assets: [],
    layers: createRange(BURSTS.length * PIECES_PER_BURST).map(index =>
      buildPieceLayer(index, random),
    ),
  };
}
