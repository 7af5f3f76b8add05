export function LeaveBuildingScreen(): null {
  return null;
}
