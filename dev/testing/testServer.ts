import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { getPythonExecutable, PYTHON_ENVIRONMENT, ROOT_DIRECTORY } from '../scripts/python';

export type TestServerUrls = { apiUrl: string; commandUrl: string };
export type TestServer = TestServerUrls & { stopServer: () => Promise<void> };

/** Starts the real API on a temporary database; see `dev/testing/__main__.py`. */
export async function startTestServer(
  environment: Record<string, string> = {},
): Promise<TestServer> {
  const serverProcess = spawn(getPythonExecutable(), ['-m', 'dev.testing'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...PYTHON_ENVIRONMENT, ...environment },
  });
  const exit = once(serverProcess, 'exit');
  createInterface(serverProcess.stderr).on('line', (line) => {
    if (!line.includes('"level": "info"')) console.error(line);
  });

  for await (const line of createInterface(serverProcess.stdout)) {
    const stopServer = async (): Promise<void> => {
      serverProcess.stdin.end();
      await exit;
    };
    return { ...(JSON.parse(line) as TestServerUrls), stopServer };
  }
  throw new Error('The test server exited before it printed its addresses');
}

/** Calls the function `name` of a module in `dev/testing/commands`. */
export async function sendServerCommand<Result>(
  commandUrl: string,
  name: string,
  values: object = {},
): Promise<Result> {
  const response = await fetch(`${commandUrl}/${name}`, {
    method: 'POST',
    headers: { Connection: 'close' },
    body: JSON.stringify(values),
  });
  if (!response.ok) throw new Error(`Command ${name} failed:\n${await response.text()}`);
  return (await response.json()) as Result;
}
