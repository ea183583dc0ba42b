import { registerRootComponent } from 'expo';
import './src/config/validation';
import './src/backgroundTasks';
import { App } from './src/App';

registerRootComponent(App);
