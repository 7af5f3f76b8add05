import { useNavigation } from '@react-navigation/native';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useSession } from '../../../shared/application/sessionContext';
import { formatPhone } from '../../../shared/domain/phone';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type {
  BuildingMember,
  FlatResident,
  Invite,
  JoinCodeRole,
} from '../../../shared/infrastructure/api/generated';
import { getDisplayName } from '../domain/getDisplayName';
import { useMembershipChange, type MembershipChange } from './useMembershipChange';

/** Grants the admin role to a resident, or revokes it from an admin. */
export function useAdminRoleChange(
  member: BuildingMember,
  onSuccess?: () => void,
): MembershipChange {
  const api = useApi();
  const request = { query: { buildingId: useBuilding().id }, path: { userId: member.userId } };
  const revocationKind = useSession()?.userId === member.userId ? 'stepDown' : 'revokeAdmin';
  const isAdmin = member.role === 'admin';

  return useMembershipChange({
    kind: isAdmin ? revocationKind : 'grantAdmin',
    textValues: { name: getDisplayName(member) },
    sendRequest: () => (isAdmin ? api.revokeAdminRole(request) : api.grantAdminRole(request)),
    onSuccess,
  });
}

export function useMemberRemoval(member: BuildingMember): MembershipChange {
  const api = useApi();
  const navigation = useNavigation();
  const query = { buildingId: useBuilding().id };

  return useMembershipChange({
    kind: 'removeMember',
    textValues: { name: getDisplayName(member) },
    sendRequest: () => api.removeMember({ query, path: { userId: member.userId } }),
    onSuccess: navigation.goBack,
  });
}

export function useResidentRemoval(resident: FlatResident, flatLabel: string): MembershipChange {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const path = { id: resident.flatId, userId: resident.userId };

  return useMembershipChange({
    kind: 'removeFromFlat',
    textValues: { name: getDisplayName(resident), flatLabel },
    sendRequest: () => api.removeFlatResident({ query, path }),
  });
}

export function useCodeReissue({ phone, flatId }: Invite, role: JoinCodeRole): MembershipChange {
  const api = useApi();
  const query = { buildingId: useBuilding().id };

  return useMembershipChange({
    kind: 'reissueCode',
    textValues: { phone: formatPhone(phone) },
    sendRequest: headers => api.createJoinCode({ query, headers, body: { role, phone, flatId } }),
  });
}

export function useCodeRevocation({ id, phone }: Invite): MembershipChange {
  const api = useApi();
  const query = { buildingId: useBuilding().id };

  return useMembershipChange({
    kind: 'revokeCode',
    textValues: { phone: formatPhone(phone) },
    sendRequest: () => api.revokeJoinCode({ query, path: { id } }),
  });
}
