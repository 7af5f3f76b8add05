import type { QueryExecutor } from '../../database/connection.ts';
import type { Member } from '../members/access.ts';

export function canReadHandover(_executor: QueryExecutor, member: Member): boolean {
  return member.role === 'admin';
}
