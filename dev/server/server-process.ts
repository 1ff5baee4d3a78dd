import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const MAIN_PATH = fileURLToPath(new URL('../../backend/src/main.ts', import.meta.url));

export interface ServerProcess {
  url: string;
  /** Resolves to the exit code, which is null if the signal killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production entry in its own process, on loopback. It cannot send mail. */
export async function startServerProcess(
  databaseUrl: string,
  port: number,
): Promise<ServerProcess> {
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: url,
      HOST: '127.0.0.1',
      PORT: String(port),
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'kinbough@example.com',
    },
  });
  const exit = once(child, 'exit');
  await new Promise<void>((resolve, reject) => {
    child.stdout.on('data', (logLines: Buffer) => {
      if (logLines.includes('Server listening')) resolve();
    });
    child.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
  });
  return {
    url,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
