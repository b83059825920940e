import NetInfo from '@react-native-community/netinfo';
import { API_URL } from '../constants/config';

// By default NetInfo asks a Google address every minute. Data is prepaid, so store/connection.js
// asks our own server instead, and only after a request has failed.
NetInfo.configure({ reachabilityUrl: `${API_URL}/health`, reachabilityShouldRun: () => false });

/** Reports whether the device has any network link, at once and on each change. */
export const watchLink = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
