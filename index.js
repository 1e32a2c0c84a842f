// The release entry: the phone's real services, and nothing from dev/.
import { phoneServices } from './services/phone';
import { startApp } from './start';

startApp(phoneServices);
