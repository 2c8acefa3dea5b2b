// Runs the server's Python with this script's arguments, from the repository root.
import { spawnSync } from 'node:child_process';

import { getPythonExecutable, PYTHON_ENVIRONMENT, ROOT_DIRECTORY } from './python';

const { status } = spawnSync(getPythonExecutable(), process.argv.slice(2), {
  cwd: ROOT_DIRECTORY,
  env: { ...process.env, ...PYTHON_ENVIRONMENT },
  stdio: 'inherit',
});
process.exit(status ?? 1);
