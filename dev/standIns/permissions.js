export function createPermissions({ camera = true } = {}) {
  return {
    requestCamera: async () => camera,
    openSettings: async () => {}
  }
}
