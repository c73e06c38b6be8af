import { testEveryScreen } from './everyScreen.mjs';

testEveryScreen('ios');
