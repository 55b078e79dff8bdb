import type { Payments } from './payments';

export function paymentsFromEnvironment(_env: NodeJS.ProcessEnv): Payments | null {
  return null;
}
