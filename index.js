// Must be first: bcryptjs and uuid need crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { registerNotifeeHandlers } from './src/modules/notifeeClient';
import { createPhoneDevice } from './src/modules/phoneDevice';
import { startServices } from './src/services/startServices';

registerNotifeeHandlers();

// Started outside React, so the services keep running when Android destroys the activity.
const services = startServices(createPhoneDevice());

function Root() {
  return (
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
