import NetInfo from '@react-native-community/netinfo';
import { API_URL } from '../constants/config';

// By default NetInfo asks a Google address every minute. Data is prepaid, so store/connection.js
// asks our own server instead, and only after a request has failed.
NetInfo.configure({ reachabilityUrl: `${API_URL}/health`, reachabilityShouldRun: () => false });

/** Reports whether the device has any network link, at once and on each change. */
export const watchLink = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));

// A phone's hotspot is Wi-Fi that Android reports as expensive.
const costsData = ({ type, details }) =>
  !['wifi', 'ethernet'].includes(type) || Boolean(details?.isConnectionExpensive);

/** Whether bytes cost money. A link of unknown kind counts as mobile data. */
export const isMetered = async () => costsData(await NetInfo.fetch());

export const watchMetered = (onChange) =>
  NetInfo.addEventListener((link) => onChange(costsData(link)));
