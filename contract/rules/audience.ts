/** An empty audience means everyone. */
export function isInAudience(targetGroupIds: readonly string[], groupIds: readonly string[]): boolean {
  return targetGroupIds.length === 0 || targetGroupIds.some((id) => groupIds.includes(id));
}
