import { testEveryScreen } from './everyScreen.mjs';

testEveryScreen('android');
