/** Phones install and update the app through their store; see the web twin. */
export function installWebApp() {}

export function askForLastingStorage() {}

export const needsHomeScreen = () => false;
