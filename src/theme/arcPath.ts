export interface Arc {
  /** Both the x and the y coordinate of the circle's center. */
  center: number;
  radius: number;
  /** Degrees, clockwise from twelve o'clock. */
  startAngle: number;
  /** Degrees, from `startAngle` to `startAngle + 360`. */
  endAngle: number;
}

const formatPoint = (center: number, radius: number, angle: number): string => {
  const radians = (angle * Math.PI) / 180;
  const x = center + radius * Math.sin(radians);
  const y = center - radius * Math.cos(radians);
  return `${Number(x.toFixed(3))} ${Number(y.toFixed(3))}`;
};

/** Returns the SVG path data of a clockwise circular arc. */
export const createArcPath = ({ center, radius, startAngle, endAngle }: Arc): string => {
  const createArcCommand = (angle: number): string =>
    `A ${radius} ${radius} 0 0 1 ${formatPoint(center, radius, angle)}`;

  // SVG omits an arc whose end points coincide, so a full circle needs two commands.
  return [
    `M ${formatPoint(center, radius, startAngle)}`,
    createArcCommand((startAngle + endAngle) / 2),
    createArcCommand(endAngle),
  ].join(' ');
};
