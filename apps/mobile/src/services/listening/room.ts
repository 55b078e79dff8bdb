import { formatBytes } from '@roomtone/core';
import { device } from '@/device/device';

export async function requireRoom(bytes: number): Promise<void> {
  const free = await device().files.freeBytes();
  if (free < bytes)
    throw new Error(`That needs ${formatBytes(bytes)}, and this phone has ${formatBytes(free)} free`);
}
