export function RecorderHost() {
  return null;
}
