import { groupBy } from '../../../common/arrays.ts';
import type { BankTransaction } from '../statement/schemas.ts';
import { FlatNumberIndex, type MatchableFlat } from './flat-number-index.ts';
import { buildPayerHashes, type PayerHashes } from './narration.ts';
import { OwnerNameIndex } from './owner-name-index.ts';

export interface KnownPayer extends PayerHashes {
  flatId: string;
}

export interface Identification {
  reason: 'flat_in_remark' | 'known_payer' | 'owner_name';
  /** The credit is identified only if this has exactly one flat. */
  flats: MatchableFlat[];
}

export type FlatIdentifier = (credit: BankTransaction) => Identification;

/** Tries the remark, then a payer confirmed before, then the owner's name. */
export function createFlatIdentifier(
  flats: MatchableFlat[],
  knownPayers: KnownPayer[],
): FlatIdentifier {
  const numberIndex = new FlatNumberIndex(flats);
  const nameIndex = new OwnerNameIndex(flats);
  const flatsById = new Map(flats.map(flat => [flat.id, flat]));
  const payersByUpiHash = groupBy(
    knownPayers.filter(payer => payer.payerUpiHash),
    payer => payer.payerUpiHash,
  );
  const payersByNameHash = groupBy(
    knownPayers.filter(payer => payer.payerNameHash),
    payer => payer.payerNameHash,
  );

  function listPayerFlats(payers: KnownPayer[] = []): MatchableFlat[] {
    return [...new Set(payers.flatMap(payer => flatsById.get(payer.flatId) ?? []))];
  }

  // A name that several owners share does not identify the one who was confirmed.
  function findPayerFlats(description: string): MatchableFlat[] {
    const { payerUpiHash, payerNameHash } = buildPayerHashes(description);
    const upiFlats = listPayerFlats(payersByUpiHash.get(payerUpiHash));
    return upiFlats.length > 0 || nameIndex.findFlats(description).length > 1
      ? upiFlats
      : listPayerFlats(payersByNameHash.get(payerNameHash));
  }

  return ({ description, amount, method }) => {
    const mentions = numberIndex.findMentions(description, amount);
    const remarkFlats = [...new Set(mentions.flat())];
    // The name on a cash deposit is the depositor's, who is usually the treasurer.
    if (remarkFlats.length === 1 || mentions.length > 1 || method === 'cash') {
      return { reason: 'flat_in_remark', flats: remarkFlats };
    }

    // The narration of a cheque often names the branch, which every payer shares.
    const payerFlats = (method === 'cheque' ? [] : findPayerFlats(description)).filter(
      flat => remarkFlats.length === 0 || remarkFlats.includes(flat),
    );
    if (payerFlats.length > 0) {
      return { reason: 'known_payer', flats: payerFlats };
    }
    return remarkFlats.length > 0
      ? { reason: 'flat_in_remark', flats: remarkFlats }
      : { reason: 'owner_name', flats: nameIndex.findFlats(description) };
  };
}
