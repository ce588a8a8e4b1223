import { describe } from 'node:test'

import { serverForSpecs } from '../../testing/serverForSpecs.js'
import { startTestServer } from '../../testing/testServer.js'
import { startFakeServer } from '../fakeServer.js'

/** Runs the same tests against the real server and the fake one. */
export function describeContract(subject, defineTests) {
  describe(`${subject}, on the real server`, async () => {
    defineTests(await serverForSpecs(startTestServer))
  })
  describe(`${subject}, on the fake server`, async () => {
    defineTests(await serverForSpecs(startFakeServer))
  })
}
