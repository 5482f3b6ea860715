import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { AppRoot } from '@/app/app-root';

import { browserServices } from './stand-ins/browser-services';

function BrowserApp() {
  // BottomSheetTextInput calls a TextInputState method that react-native-web lacks.
  return <AppRoot services={browserServices} SheetTextInput={TextInput} />;
}

registerRootComponent(BrowserApp);
