import { registerRootComponent } from 'expo';
import './utils/headStart';
import App from './App';
import { installWebApp } from './utils/installWebApp';

installWebApp();
registerRootComponent(App);
