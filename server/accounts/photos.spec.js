import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import sharp from 'sharp'

import { assertRefused } from '../../dev/testing/assertRefused.js'
import { addCrew } from '../../dev/testing/crew.js'
import { serverForSpecs } from '../../dev/testing/serverForSpecs.js'

describe('a profile photo', async () => {
  const server = await serverForSpecs()
  const cameraPhoto = await sharp({
    create: { width: 2000, height: 1500, channels: 3, background: 'teal' }
  })
    .withExif({ IFD3: { GPSLatitude: '47/1 31/1 17/1' } })
    .jpeg()
    .toBuffer()

  async function setUp() {
    const crew = await addCrew(server)
    const { body } = await crew.wearer.put('/me/photo', cameraPhoto)
    return { ...crew, photoUrl: body.photoUrl }
  }

  it('is made small and loses its metadata', async () => {
    const { wearer, photoUrl } = await setUp()

    const { width, exif } = await sharp((await wearer.get(photoUrl)).body).metadata()

    assert.deepEqual({ width, exif }, { width: 320, exif: undefined })
  })

  it('is served to someone who shares a beacon', async () => {
    const { beacon, referent } = await setUp()
    const { wearer } = await beacon.seenBy(referent)

    const { headers } = await referent.get(wearer.photoUrl)

    assert.equal(headers.get('Content-Type'), 'image/jpeg')
  })

  it('is gone once removed', async () => {
    const { wearer, photoUrl } = await setUp()

    await wearer.delete('/me/photo')

    assertRefused(await wearer.get(photoUrl), 404, 'Photo not found')
  })

  it('stays when its replacement is no photo', async () => {
    const { wearer, photoUrl } = await setUp()
    const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')

    const { status } = await wearer.put('/me/photo', drawing)

    assert.equal(status, 400)
    assert.equal((await wearer.get('/me')).body.photoUrl, photoUrl)
  })

  it('is refused over 10 MB', async () => {
    const account = await server.addAccount()

    const response = await account.put('/me/photo', Buffer.alloc(10 * 1024 * 1024 + 1))

    assertRefused(response, 413, 'The request is too large')
  })
})
