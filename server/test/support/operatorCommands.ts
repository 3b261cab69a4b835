/** Runs operator commands as child processes, for the server's and the app's tests. */

import { execFile } from 'node:child_process';

/** Passes each entry of `options` as `--name value`, with DATABASE_URL as the only setting. */
export function runOperatorCommand({ serverDirectory, databaseUrl }, commandName, options) {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', `src/commands/${commandName}.ts`, ...optionArguments],
      { cwd: serverDirectory, env: { PATH: process.env.PATH, DATABASE_URL: databaseUrl } },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
