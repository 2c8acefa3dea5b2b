import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const PYTHON_ENVIRONMENT = {
  PYTHONPATH: [path.join(ROOT_DIRECTORY, 'server'), ROOT_DIRECTORY].join(path.delimiter),
  PYTHONUNBUFFERED: '1',
};

/** Returns the interpreter of `server/.venv`, or exits with the command that creates it. */
export function getPythonExecutable(): string {
  const executable = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
  if (!existsSync(executable)) {
    console.error(
      'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements-dev.txt',
    );
    process.exit(1);
  }
  return executable;
}
