export function createPermissions({ camera = true } = {}) {
  return {
    requestCamera: async () => camera,
    requestNotifications: async () => {},
    openSettings: async () => {}
  }
}
