import { registerRootComponent } from 'expo';
import App from './App';
// The system may start the app only to run this task, so it is defined before anything renders.
import './src/features/notifications/backgroundTask';

registerRootComponent(App);
