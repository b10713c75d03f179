import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK_HOST, PORTS } from '../emulatorSettings';

export function requireProgram(command: string, displayName: string): string {
  const programPath = which.sync(command, { nothrow: true });
  if (programPath === null) throw new Error(`${displayName} is required, but "${command}" is not on PATH.`);
  return programPath;
}

export async function requireFreePorts(services: (keyof typeof PORTS)[]): Promise<void> {
  for (const service of services) {
    const server = createServer().listen(PORTS[service], LOOPBACK_HOST);
    await once(server, 'listening').catch(() => {
      throw new Error(`Port ${PORTS[service]} (${service}) is in use. Stop the program that holds it.`);
    });
    await once(server.close(), 'close');
  }
}
