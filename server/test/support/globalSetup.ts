import { startAuthEmulator } from '../../../scripts/lib/authEmulator';

export default async function setup(project) {
  const emulator = await startAuthEmulator();
  project.provide('emulator', emulator.environment);
  return () => emulator.close();
}
