/** Path data for the alpona motif, centered on the origin and within a radius of 100. */

type Point = [tangential: number, radial: number];

/** Repeats a shape around the center. `drawShape` gets a function that positions its points. */
function repeatAround(
  count: number,
  phase: number,
  drawShape: (locate: (...point: Point) => string) => string,
): string {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * (index + phase)) / count;
    const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
    return drawShape((tangential, radial) => {
      const x = tangential * cosine + radial * sine;
      const y = tangential * sine - radial * cosine;
      return `${x.toFixed(1)} ${y.toFixed(1)}`;
    });
  }).join('');
}

function drawCircle(center: string, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${center}m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

function drawDots(count: number, phase: number, distance: number, radius: number): string {
  return repeatAround(count, phase, locate => drawCircle(locate(0, distance), radius));
}

function drawLeaves(count: number, inner: number, outer: number, width: number): string {
  const middle = (inner + outer) / 2;
  return repeatAround(
    count,
    0,
    locate =>
      `M${locate(0, inner)}Q${locate(width, middle)} ${locate(0, outer)}` +
      `Q${locate(-width, middle)} ${locate(0, inner)}Z`,
  );
}

const lotusPetals = repeatAround(
  16,
  0,
  locate =>
    `M${locate(-15, 75.5)}C${locate(-14, 90)} ${locate(-4, 91)} ${locate(0, 98)}` +
    `C${locate(4, 91)} ${locate(14, 90)} ${locate(15, 75.5)}`,
);

export const ALPONA_STROKE_PATH =
  drawCircle('0 0', 31) + drawCircle('0 0', 77) + drawLeaves(8, 39, 72, 21) + lotusPetals;

export const ALPONA_FILL_PATH =
  drawLeaves(8, 45, 65, 8.5) +
  drawDots(8, 0.5, 62, 3) +
  drawDots(8, 0.5, 48, 1.5) +
  drawDots(16, 0, 85, 1.9) +
  drawDots(16, 0.5, 95, 1.7) +
  drawDots(48, 0, 35, 0.65);
