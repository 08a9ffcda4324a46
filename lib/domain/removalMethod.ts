import { REMOVAL_METHODS, type RemovalMethod } from './entities';

export function parseRemovalMethod(value: string | undefined): RemovalMethod | null {
  return REMOVAL_METHODS.find((method) => method === value) ?? null;
}
