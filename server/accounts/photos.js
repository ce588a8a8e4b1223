import sharp from 'sharp'

import { Refusal } from '../../rules/Refusal.js'
import { deletePhoto, selectPhotoForViewer, upsertPhoto } from './queries.js'

const SIDE_PIXELS = 320
const MAX_INPUT_PIXELS = 64_000_000

// Uploads are untrusted, so sharp may use no other decoders than these.
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer']
})

export async function savePhoto({ db }, userId, bytes) {
  await upsertPhoto(db, { userId, jpeg: await toSmallJpeg(bytes) })
}

export async function removePhoto({ db }, userId) {
  await deletePhoto(db, userId)
}

export async function readPhoto({ db }, { photoId, userId }) {
  const photo = await selectPhotoForViewer(db, { photoId, userId })
  if (!photo) throw new Refusal(404, 'Photo not found')
  return photo.jpeg
}

// sharp writes no metadata, so the place where the photo was taken is left behind.
async function toSmallJpeg(bytes) {
  try {
    return await sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS })
      .rotate()
      .resize(SIDE_PIXELS, SIDE_PIXELS)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer()
  } catch {
    throw new Refusal(400, 'The photo must be a JPEG, PNG or WebP of up to 64 megapixels')
  }
}
