import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

// Makes both release bundles and compiles them with Hermes, as the native builds do.

const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc'
}

function run(command, commandArguments) {
  execFileSync(command, commandArguments, { stdio: ['ignore', 'ignore', 'inherit'] })
}

function checkNothingFromDev(sourceMapFile) {
  const { sources } = JSON.parse(readFileSync(sourceMapFile, 'utf8'))
  const files = sources.map(source => path.relative('.', source))
  if (!files.includes('src/App.jsx')) throw new Error(`${sourceMapFile} does not list the app`)

  const devFiles = files.filter(file => file.startsWith('dev/'))
  if (devFiles.length > 0) throw new Error(`The release bundle holds ${devFiles.join(', ')}`)
}

for (const platform of ['android', 'ios']) {
  const folder = `build/${platform}`
  const bundle = `${folder}/index.bundle`
  mkdirSync(folder, { recursive: true })

  run('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`
  ])
  checkNothingFromDev(`${bundle}.map`)

  const compiler = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`
  run(compiler, ['-O', '-w', '-emit-binary', `-out=${bundle}.hbc`, bundle])

  const kilobytes = Math.round(statSync(`${bundle}.hbc`).size / 1024)
  console.log(`${bundle}.hbc: ${kilobytes} KB, nothing from dev/`)
}
