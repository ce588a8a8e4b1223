import { execFile } from 'node:child_process'

/** Runs one of the project's npm scripts to its end, as an operator would. */
export function runScript(name, scriptArguments, settings) {
  const options = { env: { ...process.env, ...settings } }
  return new Promise(resolve => {
    execFile(
      'npm',
      ['run', '--silent', name, '--', ...scriptArguments],
      options,
      (error, stdout, stderr) => {
        resolve({ exitCode: error?.code ?? 0, output: `${stdout}${stderr}`.trim() })
      }
    )
  })
}
