// Must be first: it defines `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry, DevSettings } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/app/App';
import { createNativePlatform } from '../src/platform/native/native-platform';
import { createFakePurchases } from './fake-purchases';

// The entry point of debug builds: the real device, but no store account is needed to try Pro.
const purchases = createFakePurchases();
const platform = { ...createNativePlatform(), purchases };
DevSettings.addMenuItem('Revoke purchases', () => purchases.revokePurchases());

function Root() {
  return createElement(App, { platform });
}

AppRegistry.registerComponent(appName, () => Root);
