import { ContractFormScreen } from './screens/ContractFormScreen';
import { ContractScreen } from './screens/ContractScreen';
import { ContractsScreen } from './screens/ContractsScreen';

export { EndingContractRow } from './components/EndingContractRow';

export const CONTRACT_SCREENS = {
  Contracts: ContractsScreen,
  Contract: ContractScreen,
  ContractForm: ContractFormScreen,
};
