import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'

/** The real server in a process of its own, which can be killed. */
export async function spawnServer(settings, nodeArguments = ['server/main.js']) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit']
  })
  const exit = once(child, 'exit')
  process.once('exit', () => child.kill('SIGKILL'))

  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.includes('"Listening"')) resolve(JSON.parse(line).url)
    })
    child.once('exit', () => reject(new Error('The server stopped before it listened')))
  })

  return {
    url,
    pid: child.pid,
    hasDiedByItself: () => !child.killed && (child.exitCode !== null || child.signalCode !== null),

    /** Resolves with the exit code. */
    async kill(signal) {
      child.kill(signal)
      const [exitCode] = await exit
      return exitCode
    }
  }
}
