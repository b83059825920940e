import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

let follow = null;
let waitingPath = null;

/** Opens a screen by its path, such as `bookings/42`. A link waits for start-up and sign-in. */
export function openLink(path) {
  if (follow) follow(path);
  else waitingPath = path;
}

/** Lets the navigator say how links are followed. Returns the way to stop. */
export function followLinksWith(handler) {
  follow = handler;
  const path = waitingPath;
  waitingPath = null;
  if (path !== null) handler(path);
  return () => {
    follow = null;
  };
}
