import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { selectAuthStatus } from '../store/auth'
import AlertScreen from './AlertScreen/AlertScreen'
import BeaconScreen from './BeaconScreen/BeaconScreen'
import HomeScreen from './HomeScreen/HomeScreen'
import { usePush } from './hooks/usePush'
import SignInScreen from './SignInScreen/SignInScreen'

const Stack = createNativeStackNavigator()

export default function Navigator() {
  const isSignedIn = useSelector(selectAuthStatus) === 'signedIn'
  return isSignedIn ? <SignedInStack /> : <SignInScreen />
}

function SignedInStack() {
  const { dark, colors } = useTheme()
  const navigation = useNavigationContainerRef()
  usePush(navigation)

  const { background } = colors
  const theme = { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }

  return (
    <NavigationContainer ref={navigation} theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Beacon" component={BeaconScreen} />
        <Stack.Screen name="Alert" component={AlertScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
