import { clamp } from "@tackwake/sailing";

export type Point = [x: number, y: number];
/** The distance to a shape's edge, negative inside it. Drawings are 100 units square. */
export type Shape = (x: number, y: number) => number;

function toSegment(x: number, y: number, [ax, ay]: Point, [bx, by]: Point): number {
  const along = clamp(
    ((x - ax) * (bx - ax) + (y - ay) * (by - ay)) / ((bx - ax) ** 2 + (by - ay) ** 2 || 1),
    0,
    1,
  );
  return Math.hypot(x - ax - along * (bx - ax), y - ay - along * (by - ay));
}

export function stroke(width: number, ...lines: Point[][]): Shape {
  const segments = lines.flatMap((line) => line.slice(1).map((end, index) => [line[index]!, end] as const));
  return (x, y) =>
    segments.reduce((least, [from, to]) => Math.min(least, toSegment(x, y, from, to)), Infinity) - width / 2;
}

export function fill(corners: Point[]): Shape {
  const edge = stroke(0, [...corners, corners[0]!]);
  return (x, y) => {
    const crossings = corners.filter(([ax, ay], index) => {
      const [bx, by] = corners.at(index - 1)!;
      return ay > y !== by > y && x < ax + ((y - ay) / (by - ay)) * (bx - ax);
    });
    return crossings.length % 2 ? -edge(x, y) : edge(x, y);
  };
}

/** Clockwise from twelve o'clock. */
export function arc([x, y]: Point, radius: number, fromDeg: number, toDeg: number): Point[] {
  return Array.from({ length: 25 }, (_, step) => {
    const angle = ((fromDeg + ((toDeg - fromDeg) * step) / 24) * Math.PI) / 180;
    return [x + radius * Math.sin(angle), y - radius * Math.cos(angle)];
  });
}

/** A hull seen from above. */
export function hull([x, y]: Point, length: number, headingDeg: number): Shape {
  const gunwale = Array.from({ length: 13 }, (_, step): Point => [
    0.21 * Math.sin((step / 12) * 2.2) ** 0.85,
    step / 12 - 0.5,
  ]);
  const outline = [...gunwale, ...gunwale.map(([beam, aft]): Point => [-beam, aft]).reverse()];
  const [sin, cos] = [Math.sin((headingDeg * Math.PI) / 180), Math.cos((headingDeg * Math.PI) / 180)];
  return fill(
    outline.map(([beam, aft]) => [
      x + length * (beam * cos - aft * sin),
      y + length * (beam * sin + aft * cos),
    ]),
  );
}
