import { AppRegistry } from 'react-native'
import notifee from 'react-native-notify-kit'

import { createKeychain } from '../../../dev/standIns/keychain'
import { createStorage } from '../../../dev/standIns/storage'
import { createListeners } from '../../tools/listeners'
import { createBackgroundWatch } from './backgroundWatch'

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'))

/** The app's JavaScript, started with no screen. Returns the tasks that Android would run. */
async function boot(storage = createStorage()) {
  jest.clearAllMocks()
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation()
  const keychain = createKeychain()
  await keychain.write({ userId: 'u1', token: 'secret' })
  const sessionEnd = createListeners()
  const push = { register: jest.fn(), onSessionEnded: sessionEnd.add }

  const watch = createBackgroundWatch({ push, keychain, storage, t: key => key })
  watch.registerTasks()
  const [serviceTask] = notifee.registerForegroundService.mock.lastCall
  const [, provideResumeTask] = registerHeadlessTask.mock.lastCall

  async function runService() {
    serviceTask()
    await new Promise(setImmediate)
  }

  return {
    watch,
    push,
    storage,
    runService,
    resume: provideResumeTask(),
    endSession: sessionEnd.tell
  }
}

describe('the background watch', () => {
  it('opens the push socket with the session in the keychain', async () => {
    const { push, runService } = await boot()

    await runService()

    expect(push.register).toHaveBeenCalledWith('secret')
  })

  it('stops when that session ends', async () => {
    const { runService, endSession } = await boot()
    await runService()

    endSession()

    expect(notifee.stopForegroundService).toHaveBeenCalled()
  })

  it('starts again after a reboot', async () => {
    const { watch, storage } = await boot()
    await watch.start()
    const { resume } = await boot(storage)

    await resume()

    expect(notifee.displayNotification.mock.calls).toMatchObject([
      [{ android: { asForegroundService: true } }]
    ])
  })

  it('stays off after a reboot once it has been stopped', async () => {
    const { watch, storage } = await boot()
    await watch.start()
    await watch.stop()
    const { resume } = await boot(storage)

    await resume()

    expect(notifee.displayNotification).not.toHaveBeenCalled()
  })
})
