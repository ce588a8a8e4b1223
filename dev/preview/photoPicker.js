import { fromByteArray } from 'base64-js'

export const photoPicker = {
  async pick() {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*'
    })
    await new Promise(resolve => {
      input.addEventListener('change', resolve)
      input.addEventListener('cancel', resolve)
      input.click()
    })
    const [file] = input.files
    return file ? fromByteArray(new Uint8Array(await file.arrayBuffer())) : null
  }
}
