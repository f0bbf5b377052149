import type { components } from './generated/api';

export type Schemas = components['schemas'];
