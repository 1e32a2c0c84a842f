// Ports, paths and the gateway key of `npm run dev`. The key is public: never use it on a site.
import path from 'node:path';

export const GATEWAY_KEY = 'practice-plant-gateway-key';

export const APP_PORT = 8081;
export const GATEWAY_PORT = 8420;
export const FAULT_CONTROL_PORT = 8421;
// Not OPC UA's usual 4840, which a discovery server often holds on an engineer's computer.
export const PLANT_PORT = 8422;

export const DATA_DIRECTORY = path.join(import.meta.dirname, '..', '.data');
