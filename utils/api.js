import { API_URL } from '../constants/config';
import { createApiClient } from './createApiClient.js';
import { secrets } from './secrets';
import { tabs } from './tabs';

const client = createApiClient({ baseURL: API_URL, secrets, withLock: tabs.withLock });

export const api = client.api;
export const credentials = client.credentials;
export const apiEvents = client.events;
