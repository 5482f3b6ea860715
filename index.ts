import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/app/app-root';
import { deviceServices } from '@/services/device/device-services';
import { useHardwareKeyboard } from '@/services/device/hardware-input';

function PhoneApp() {
  useHardwareKeyboard();
  return createElement(AppRoot, { services: deviceServices, SheetTextInput: BottomSheetTextInput });
}

registerRootComponent(PhoneApp);
