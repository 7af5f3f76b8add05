import { listCandidates } from '../domain/splitValues';

function buildParticipants(...userIds: string[]) {
  return userIds.map(userId => ({ userId, name: userId, flatLabels: [], hasLeft: false }));
}

it('keeps the order of existing participants, including one who has left', () => {
  const members = buildParticipants('creator', 'neighbour', 'new');
  const existingParticipants = buildParticipants('neighbour', 'former', 'creator');

  const candidates = listCandidates(members, existingParticipants, 'creator');

  expect(candidates).toEqual(buildParticipants('neighbour', 'former', 'creator', 'new'));
});
