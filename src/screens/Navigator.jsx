import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { selectAuthStatus } from '../store/auth'
import { selectProfile } from '../store/cache'
import AddBeaconScreen from './AddBeaconScreen/AddBeaconScreen'
import AlertScreen from './AlertScreen/AlertScreen'
import BeaconScreen from './BeaconScreen/BeaconScreen'
import ChannelsScreen from './ChannelsScreen/ChannelsScreen'
import DeliveriesScreen from './DeliveriesScreen/DeliveriesScreen'
import HistoryEntryScreen from './HistoryEntryScreen/HistoryEntryScreen'
import HistoryScreen from './HistoryScreen/HistoryScreen'
import HomeScreen from './HomeScreen/HomeScreen'
import { usePush } from './hooks/usePush'
import IncomingAlert from './IncomingAlert/IncomingAlert'
import InvitationsScreen from './InvitationsScreen/InvitationsScreen'
import PeopleScreen from './PeopleScreen/PeopleScreen'
import ProfileScreen from './ProfileScreen/ProfileScreen'
import RegisterScreen from './RegisterScreen/RegisterScreen'
import SettingsScreen from './SettingsScreen/SettingsScreen'
import SignInScreen from './SignInScreen/SignInScreen'

const Stack = createNativeStackNavigator()

export default function Navigator() {
  const isSignedIn = useSelector(selectAuthStatus) === 'signedIn'
  return isSignedIn ? <SignedInStack /> : <SignInScreen />
}

function SignedInStack() {
  const { dark, colors } = useTheme()
  const navigation = useNavigationContainerRef()
  const profile = useSelector(selectProfile)
  usePush(navigation)

  const mustRegister = profile !== null && !(profile.displayName && profile.phoneE164)

  const { background } = colors
  const theme = { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }

  return (
    <NavigationContainer ref={navigation} theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={mustRegister ? RegisterScreen : HomeScreen} />
        <Stack.Screen name="Beacon" component={BeaconScreen} />
        <Stack.Screen name="Alert" component={AlertScreen} />
        <Stack.Screen name="Deliveries" component={DeliveriesScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="HistoryEntry" component={HistoryEntryScreen} />
        <Stack.Screen name="People" component={PeopleScreen} />
        <Stack.Screen name="Channels" component={ChannelsScreen} />
        <Stack.Screen name="AddBeacon" component={AddBeaconScreen} />
        <Stack.Screen name="Invitations" component={InvitationsScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
      </Stack.Navigator>
      <IncomingAlert navigation={navigation} />
    </NavigationContainer>
  )
}
