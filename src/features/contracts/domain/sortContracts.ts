import type { Contract, ContractStatus } from '../../../shared/infrastructure/api/generated';

/** Takes contracts in order of `endDate`. Returns the current ones first, then past ones newest first. */
export function sortContracts(contracts: Contract[]): Contract[] {
  const listByStatus = (status: ContractStatus): Contract[] =>
    contracts.filter(contract => contract.status === status);

  return [
    ...listByStatus('ending'),
    ...listByStatus('active'),
    ...listByStatus('ended').reverse(),
    ...listByStatus('renewed').reverse(),
  ];
}
