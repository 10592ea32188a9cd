/** A smooth control curve, such as pitch or gain over time. */
export type Contour = (position: number) => number;

/** Joins `values` at the ascending `positions` with half cosines; the end values are held. */
export function createContour(positions: number[], values: number[]): Contour {
  return position => {
    const endIndex = positions.findIndex(keyPosition => keyPosition > position);
    if (endIndex === 0) {
      return values[0];
    }
    if (endIndex === -1) {
      return values[values.length - 1];
    }
    const startIndex = endIndex - 1;
    const fraction =
      (position - positions[startIndex]) / (positions[endIndex] - positions[startIndex]);
    return interpolateCosine(values[startIndex], values[endIndex], fraction);
  };
}

/** Returns a smooth random contour in [-1, 1] that reaches a new value `rateHz` times a second. */
export function createRandomContour(rateHz: number, random: () => number): Contour {
  const values: number[] = [];
  return timeSec => {
    const position = timeSec * rateHz;
    const index = Math.floor(position);
    while (values.length < index + 2) {
      values.push(2 * random() - 1);
    }
    return interpolateCosine(values[index], values[index + 1], position - index);
  };
}

function interpolateCosine(start: number, end: number, fraction: number): number {
  return start + ((end - start) * (1 - Math.cos(Math.PI * fraction))) / 2;
}
