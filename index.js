// Must be first: bcryptjs and uuid need crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { registerNotifeeHandlers } from './src/modules/notifeeClient';
import { createPhoneDevice } from './src/modules/phoneDevice';
import { trackUnhandledRejections } from './src/modules/systemLog';
import { startServices } from './src/services/startServices';

trackUnhandledRejections();
registerNotifeeHandlers();

// Started outside React, so the services keep running when Android destroys the activity.
const services = startServices(createPhoneDevice());

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
