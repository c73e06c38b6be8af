import { registerRootComponent } from 'expo';

import { boot } from './app/boot';

registerRootComponent(boot());
