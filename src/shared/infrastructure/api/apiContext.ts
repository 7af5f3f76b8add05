import { createRequiredContext } from '../../application/createRequiredContext';
import type { NilayamApi } from './generated';

export const [ApiProvider, useApi] = createRequiredContext<NilayamApi>('ApiProvider');
