import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { RhythmTrainer } from '@/App';
import { createDeviceServices } from '@/navigation/deviceServices';

void preventAutoHideAsync();
const services = createDeviceServices();
registerRootComponent(() => createElement(RhythmTrainer, { services }));
