// Causes or ends a fault while `npm run dev` runs: node dev/plant/fault.js freeze plant
import { FAULT_ACTIONS } from './faultControl.js';
import { FAULT_CONTROL_PORT } from './settings.js';

const TARGETS = ['plant', 'gateway'];

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

const [action, target] = process.argv.slice(2);
if (!FAULT_ACTIONS.includes(action) || !TARGETS.includes(target)) {
  exitWithError(`Usage: node dev/plant/fault.js ${FAULT_ACTIONS.join('|')} ${TARGETS.join('|')}`);
}

const url = `http://127.0.0.1:${FAULT_CONTROL_PORT}/${target}/${action}`;
const response = await fetch(url, { method: 'PUT' }).catch(() =>
  exitWithError('The practice plant is not running. Start it with: npm run dev'),
);
if (!response.ok) exitWithError((await response.json()).message);
console.log(`Done: ${action} ${target}`);
