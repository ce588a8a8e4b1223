import { configure } from '@testing-library/react-native'

// The first render of a spec file compiles much of React Native, which takes long on a small machine.
configure({ asyncUtilTimeout: 15000 })

// The app talks real HTTP to the fake server, so answers come at their own pace and not within act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
})
