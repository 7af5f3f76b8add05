import { pickChangedFields } from '../../../shared/domain/changes';
import { INDIA_CALLING_CODE, isPhoneEmpty } from '../../../shared/domain/phone';
import { trimToNull } from '../../../shared/domain/text';
import type {
  Flat,
  OwnerChange,
  UpdateFlatData,
} from '../../../shared/infrastructure/api/generated';

export interface FlatValues {
  blockId: string | null;
  number: string;
  ownerName: string;
  ownerPhone: string;
  ownerChange?: OwnerChange;
}

export function buildFlatValues({ blockId, number, ownerName, ownerPhone }: Flat): FlatValues {
  return {
    blockId,
    number,
    ownerName: ownerName ?? '',
    ownerPhone: ownerPhone ?? INDIA_CALLING_CODE,
  };
}

export function buildFlatChanges(flat: Flat, values: FlatValues): UpdateFlatData['body'] {
  const ownerName = trimToNull(values.ownerName);
  const ownerPhone = isPhoneEmpty(values.ownerPhone) ? null : values.ownerPhone;
  return pickChangedFields(flat, { ...values, ownerName, ownerPhone });
}

/** True if the listed number changes, or if a first number is added together with another name. */
export function isPossibleSale(flat: Flat, values: FlatValues): boolean {
  const { ownerName, ownerPhone } = buildFlatChanges(flat, values);
  const isNameReplaced = flat.ownerName !== null && ownerName !== undefined;
  return ownerPhone !== undefined && (flat.ownerPhone !== null || isNameReplaced);
}
