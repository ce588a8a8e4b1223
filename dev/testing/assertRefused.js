import assert from 'node:assert/strict'

export function assertRefused(response, status, message) {
  assert.deepEqual({ status: response.status, message: response.body.message }, { status, message })
}
