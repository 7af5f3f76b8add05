export interface QueueOwner {
  userId: string;
  buildingId: string;
}

function buildUserPrefix(userId: string): string {
  return `caretaker/${userId}/`;
}

export function buildQueuePrefix({ userId, buildingId }: QueueOwner): string {
  return `${buildUserPrefix(userId)}${buildingId}/queue/`;
}

export function buildSnapshotKey({ userId, buildingId }: QueueOwner): string {
  return `${buildUserPrefix(userId)}${buildingId}/snapshot`;
}

/** The buildings for which `keys` holds a queue or a snapshot of the user. */
export function listStoredBuildingIds(keys: string[], userId: string): string[] {
  const prefix = buildUserPrefix(userId);
  const userKeys = keys.filter(key => key.startsWith(prefix));
  return [
    ...new Set(userKeys.map(key => key.slice(prefix.length, key.indexOf('/', prefix.length)))),
  ];
}
