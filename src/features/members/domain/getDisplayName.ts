import { formatPhone } from '../../../shared/domain/phone';

/** A user has no name between joining and filling in their profile. */
export function getDisplayName({ name, phone }: { name: string | null; phone: string }): string {
  return name ?? formatPhone(phone);
}
