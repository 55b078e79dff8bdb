import type { AccountDeletion } from '@roomtone/core';
import { accountApi } from '@/api/accountApi';
import { accountServices } from './accountServices';
import { storageOf } from './accountStorage';
import { endSession } from './session';

/** Deletes the account on the server, then all that this phone holds for it, since it cannot return. */
export async function deleteAccount(userId: string, proof: AccountDeletion): Promise<void> {
  await accountApi.delete(proof);
  try {
    await Promise.all(accountServices.map(async (service) => service.keepOnly?.([], userId)));
  } finally {
    await endSession();
  }
  const storage = storageOf(userId);
  await storage.remove(await storage.names());
}
