import { readConfig, storageSettings } from '../config.js'
import { openDatabase } from '../db/database.js'
import { migrate } from '../db/migrate.js'
import { createLog } from '../log.js'

/** Runs an operator's command that takes one argument, and prints what it returns or throws. */
export async function runCommand({ usage, failure }, command) {
  const commandArguments = process.argv.slice(2)
  let db
  try {
    if (commandArguments.length !== 1) throw new Error(`Usage: ${usage}`)
    const config = readConfig(storageSettings, process.env)
    await migrate(config.DATABASE_URL)
    db = openDatabase(config.DATABASE_URL, createLog())
    console.log(await command({ config, db, now: () => new Date() }, commandArguments[0]))
  } catch (error) {
    console.error(`${error.message || error.code}\n${failure}`)
    process.exitCode = 1
  } finally {
    await db?.close()
  }
}
