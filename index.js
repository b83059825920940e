import { registerRootComponent } from 'expo';
import App from './App';
import { installWebApp } from './utils/installWebApp';

installWebApp();
registerRootComponent(App);
