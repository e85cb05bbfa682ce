import type { GreyImage } from '../../../src/domain/image/greyImage';

type GridPoint = [x: number, y: number];

const UNIT_PIXELS = 60;
const WIDTH = 8 * UNIT_PIXELS;
const HEIGHT = 4 * UNIT_PIXELS;
const GRID_GREY = 200;

/** Draws a polyline on a unit grid whose origin is half a square from the bottom left. */
export function drawGraph(vertices: GridPoint[]): GreyImage {
  const pixels = new Uint8Array(WIDTH * HEIGHT).fill(255);

  function drawLine([x1, y1]: GridPoint, [x2, y2]: GridPoint, radius: number, grey: number) {
    const stepCount = Math.ceil(Math.hypot(x2 - x1, y2 - y1) * UNIT_PIXELS);
    for (let step = 0; step <= stepCount; step++) {
      const column = Math.round((0.5 + x1 + ((x2 - x1) * step) / stepCount) * UNIT_PIXELS);
      const row = HEIGHT - Math.round((0.5 + y1 + ((y2 - y1) * step) / stepCount) * UNIT_PIXELS);
      for (let y = row - radius; y < row + radius; y++) {
        pixels.fill(grey, y * WIDTH + column - radius, y * WIDTH + column + radius);
      }
    }
  }

  for (let x = 1; x <= 7; x++) drawLine([x, 0], [x, 3.3], 1, GRID_GREY);
  for (let y = 1; y <= 3; y++) drawLine([0, y], [7.3, y], 1, GRID_GREY);
  drawLine([-0.3, 0], [7.3, 0], 1, 0);
  drawLine([0, -0.3], [0, 3.3], 1, 0);
  vertices.slice(1).forEach((vertex, index) => drawLine(vertices[index], vertex, 3, 0));
  return { width: WIDTH, height: HEIGHT, pixels };
}
