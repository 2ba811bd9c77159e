import { registerApp } from './src/registerApp';
import { createServices } from './src/services/createServices';
import { parseApiUrl } from './src/services/parseApiUrl';

registerApp(createServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL)));
