import { ContractScreen } from './screens/ContractScreen';
import { ContractsScreen } from './screens/ContractsScreen';

export const CONTRACT_SCREENS = { Contracts: ContractsScreen, Contract: ContractScreen };
