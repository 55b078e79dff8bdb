/** A band plays at nearly one level, so this widens the differences until verses and choruses can be told apart. */
export function contour(levels: number[]): number[] {
  const loudest = Math.max(1, ...levels);
  return levels.map((level) => 100 * (level / loudest) ** 2);
}
