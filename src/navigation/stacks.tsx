import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { AppearanceScreen } from '../screens/Appearance/AppearanceScreen';
import { BeatBoardScreen } from '../screens/BeatBoard/BeatBoardScreen';
import { ConflictScreen } from '../screens/Conflict/ConflictScreen';
import { EditorScreen } from '../screens/Editor/EditorScreen';
import { ExportScreen } from '../screens/Export/ExportScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { LanguagesScreen } from '../screens/Languages/LanguagesScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { LicencesScreen } from '../screens/Licences/LicencesScreen';
import { RecentlyDeletedScreen } from '../screens/RecentlyDeleted/RecentlyDeletedScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { StatisticsScreen } from '../screens/Statistics/StatisticsScreen';
import { TitlePageScreen } from '../screens/TitlePage/TitlePageScreen';
import { UpgradeScreen } from '../screens/Upgrade/UpgradeScreen';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const screenOptions = { headerShown: false };

// From iOS 26 a drag anywhere goes back, which competes with text selection.
const editorOptions = { fullScreenGestureEnabled: false };

// A horizontal drag on the canvas must pan it, not go back.
const boardOptions = { gestureEnabled: false };

export function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}

export function SignedInStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen
        name="Editor"
        component={EditorScreen}
        options={editorOptions}
      />
      <Stack.Screen name="TitlePage" component={TitlePageScreen} />
      <Stack.Screen name="Statistics" component={StatisticsScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen
        name="BeatBoard"
        component={BeatBoardScreen}
        options={boardOptions}
      />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Conflict" component={ConflictScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Upgrade" component={UpgradeScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="Languages" component={LanguagesScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}
